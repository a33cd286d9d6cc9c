import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { colors, size, space } from './tokens';

export function Chip({ label, icon, active, ...props }) {
  const ink = active ? colors.onInk : colors.ink;
  return (
    <Tappable style={[styles.chip, active && styles.active]} {...props}>
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </Tappable>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipStrip({ children, ...props }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.strip}
      {...props}
    >
      {children}
    </ScrollView>
  );
}

/** One choice among `options` ({ value, label, icon? }): wrapping radios, or a strip of `tabs`. */
export function Chips({ options, value, onChange, label, tabs }) {
  const chips = options.map((option) => {
    const active = option.value === value;
    const state = tabs
      ? { role: 'tab', 'aria-selected': active }
      : { role: 'radio', 'aria-checked': active };
    return (
      <Chip
        key={option.value}
        label={option.label}
        icon={option.icon}
        active={active}
        onPress={() => onChange(option.value)}
        {...state}
      />
    );
  });
  return tabs ? (
    <ChipStrip role="tablist" aria-label={label}>
      {chips}
    </ChipStrip>
  ) : (
    <View role="radiogroup" aria-label={label} style={styles.wrap}>
      {chips}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.card,
    borderRadius: size.target / 2,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.surface,
  },
  active: { backgroundColor: colors.ink, borderColor: colors.ink },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  scroller: { flexGrow: 0, flexShrink: 0 },
  strip: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
