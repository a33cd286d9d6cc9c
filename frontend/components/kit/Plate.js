import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { useCountryOptions } from './Country';
import { controlStyles, Field } from './Field';
import { Icon } from './Icon';
import { OptionSheet } from './Select';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { colors, radius, size, space } from './tokens';

export function PlateChip({ plate, style }) {
  return (
    <View style={[styles.chip, style]}>
      <Text variant="label" style={styles.chipText}>
        {plate}
      </Text>
    </View>
  );
}

/** A number plate to type on. Its country band is the country picker. */
export function PlateField({
  value,
  onChange,
  country,
  onCountryChange,
  label,
  hint,
  error,
  ...props
}) {
  const { t } = useTranslation();
  const countries = useCountryOptions();
  const [picking, setPicking] = useState(false);
  const name = label ?? t('plate');

  return (
    <Field label={name} hint={hint} error={error}>
      <View style={[styles.plate, error && controlStyles.invalid]}>
        <Tappable
          aria-label={`${t('country')}: ${t(`countries:${country}`)}`}
          style={styles.band}
          onPress={() => setPicking(true)}
        >
          <Text variant="title" color={colors.onInk}>
            {country}
          </Text>
          <Icon name="chevron-down" size={18} color={colors.onInk} />
        </Tappable>
        <TextInput
          aria-label={name}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={onChange}
          placeholder={t('plateExample')}
          placeholderTextColor={colors.placeholder}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          maxFontSizeMultiplier={1.3}
          style={[styles.input, !value && styles.blank]}
          {...props}
        />
      </View>
      {picking && (
        <OptionSheet
          title={t('country')}
          options={countries}
          value={country}
          onChange={onCountryChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.fill,
  },
  chipText: { fontWeight: '800', letterSpacing: 1 },
  plate: {
    flexDirection: 'row',
    minHeight: 68,
    overflow: 'hidden',
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.ink,
    backgroundColor: colors.surface,
  },
  band: {
    minWidth: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: space.sm,
    backgroundColor: colors.ink,
  },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: space.sm,
    fontSize: 26,
    fontWeight: '800',
    letterSpacing: 2,
    textAlign: 'center',
    color: colors.ink,
    // A phone's keyboard types capitals itself, and Android repeats letters that a style changes.
    ...Platform.select({ web: { textTransform: 'uppercase' } }),
  },
  blank: { fontWeight: '400' },
});
