import { StyleSheet, View } from 'react-native';
import { Icon, IconCircle } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { colors, space } from './tokens';

const CHEVRON = <Icon name="chevron-right" color={colors.secondary} />;

/** Icon, label, hint and something at the end, which is a chevron when the row can be tapped. */
export function Row({ icon, label, hint, destructive, trailing, style, ...props }) {
  const Box = props.onPress ? Tappable : View;
  return (
    <Box style={[styles.row, style]} {...props}>
      {icon && <IconCircle name={icon} tone={destructive ? 'danger' : 'neutral'} />}
      <View style={styles.words}>
        <Text color={destructive ? colors.destructiveText : undefined} style={styles.label}>
          {label}
        </Text>
        {Boolean(hint) && <Text variant="hint">{hint}</Text>}
      </View>
      {trailing === undefined && props.onPress ? CHEVRON : trailing}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: space.sm },
  words: { flex: 1 },
  label: { fontWeight: '500' },
});
