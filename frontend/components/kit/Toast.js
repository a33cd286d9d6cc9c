import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconCircle } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { colors, radius, shadow, space, tones } from './tokens';

export function Toast({ title, message, tone = 'success', icon = 'check', onPress }) {
  const { top } = useSafeAreaInsets();
  return (
    <View role="alert" style={[styles.place, { top: top + space.sm }]}>
      <Tappable style={[styles.toast, { borderColor: tones[tone].text }]} onPress={onPress}>
        <IconCircle name={icon} tone={tone} />
        <View style={styles.words}>
          <Text variant="label" numberOfLines={3}>
            {title}
          </Text>
          {message && (
            <Text variant="hint" numberOfLines={2}>
              {message}
            </Text>
          )}
        </View>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.gutter, right: space.gutter },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.row,
    padding: space.row,
    borderLeftWidth: 4,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
  words: { flex: 1 },
});
