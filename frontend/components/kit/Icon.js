import Glyph from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, tones } from './tokens';

/** Icons are decoration: the control or text beside one carries the meaning. */
export const Icon = memo(function Icon({ name, size = 22, color = colors.ink }) {
  return (
    <View aria-hidden>
      <Glyph name={name} size={size} color={color} />
    </View>
  );
});

export function IconCircle({ name, size = 38, tone = 'neutral', style }) {
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[styles.circle, shape, { backgroundColor: tones[tone].fill }, style]}>
      <Icon name={name} size={Math.round(size * 0.52)} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({ circle: { alignItems: 'center', justifyContent: 'center' } });
