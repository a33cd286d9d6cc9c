import { Pressable, StyleSheet } from 'react-native';
import { opacity, size } from './tokens';

/** The base of everything that can be tapped: big enough for a thumb, and it shows the press. */
export function Tappable({ style, disabled, role = 'button', ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
