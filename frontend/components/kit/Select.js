import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { controlStyles, Field } from './Field';
import { Icon } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { colors, space } from './tokens';

/** `options` are { value, label, hint? }. Choosing one closes the sheet. */
export function OptionSheet({ title, options, value, onChange, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <Row
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            hint={option.hint}
            trailing={option.value === value && <Icon name="check-circle" />}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** Shows the words for what is `chosen`, and opens a picker when tapped. */
export function ChoiceBox({ label, chosen, icon, error, ...props }) {
  const { t } = useTranslation();
  const shown = chosen || t('choose');
  return (
    <Tappable
      aria-label={`${label}: ${shown}`}
      style={[controlStyles.box, styles.select, error && controlStyles.invalid]}
      {...props}
    >
      <Text color={chosen ? colors.ink : colors.placeholder}>{shown}</Text>
      <Icon name={icon} color={colors.secondary} />
    </Tappable>
  );
}

export function Select({ label, hint, error, options, value, onChange, style, ref }) {
  const [open, setOpen] = useState(false);

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <ChoiceBox
        ref={ref}
        label={label}
        chosen={options.find((option) => option.value === value)?.label}
        icon="chevron-down"
        error={error}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  select: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
