import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipStrip, colors, Icon, space, Tappable, Text } from '../kit';

/** Each icon stands above its label, because five ordinary chips would push one off the screen. */
export function VehicleTabs({ tabs, value, onChange }) {
  const { t } = useTranslation('garage');
  return (
    <ChipStrip role="tablist" contentContainerStyle={styles.strip}>
      {Object.entries(tabs).map(([name, { icon }]) => {
        const active = name === value;
        const ink = active ? colors.onInk : colors.ink;
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={active}
            style={[styles.tab, active && styles.active]}
            onPress={() => onChange(name)}
          >
            <Icon name={icon} size={20} color={ink} />
            <Text variant="caption" color={ink}>
              {t(`tabs.${name}`)}
            </Text>
          </Tappable>
        );
      })}
    </ChipStrip>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexGrow: 1,
    padding: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    paddingVertical: 6,
    borderRadius: 12,
  },
  active: { backgroundColor: colors.ink },
});
