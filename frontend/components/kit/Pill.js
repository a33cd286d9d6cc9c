import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space, tones } from './tokens';

export function Pill({ label, tone = 'neutral', style }) {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].fill }, style]}>
      <Text variant="caption" color={tones[tone].text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.row,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { fontWeight: '600' },
});
