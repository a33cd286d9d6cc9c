import { StyleSheet, TextInput } from 'react-native';

export function GrowingInput({ onEnter, style, ...props }) {
  function handleKey(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    // On a touch screen's keyboard, Enter is the only way to start a line.
    if (key !== 'Enter' || shiftKey || isComposing || matchMedia('(pointer: coarse)').matches)
      return;
    event.preventDefault();
    onEnter();
  }
  return (
    <TextInput multiline rows={1} onKeyPress={handleKey} style={[style, styles.grow]} {...props} />
  );
}

const styles = StyleSheet.create({ grow: { fieldSizing: 'content' } });
