import { StyleSheet, View } from 'react-native';
import { Tappable } from './Tappable';
import { colors, radius, space } from './tokens';

export function Card({ style, ...props }) {
  const Box = props.onPress ? Tappable : View;
  return <Box style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    padding: space.card,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
