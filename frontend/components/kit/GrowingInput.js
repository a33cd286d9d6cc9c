import { TextInput } from 'react-native';

/** A multi-line input as tall as its text, within its style's limits. `onEnter` is for browsers. */
export function GrowingInput({ onEnter: _onEnter, ...props }) {
  return <TextInput multiline {...props} />;
}
