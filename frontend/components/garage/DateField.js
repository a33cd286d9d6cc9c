import { dateOf, momentOn } from '@driver-messaging/common/dates';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { formatLocale } from '../../services/i18n';
import { formatDate } from '../../utils/garageFormat';
import { colors, controlStyles, Field, Icon, Tappable, Text, TextButton } from '../kit';

const NOON = 12;

/** A YYYY-MM-DD date, or '' for none. Android opens a dialog; iOS unfolds its wheels in place. */
export function DateField({ label, hint, error, value, onChange, optional }) {
  const { t } = useTranslation('garage');
  const [unfolded, setUnfolded] = useState(false);
  const date = value || dateOf(new Date());
  const shown = value ? formatDate(value) : t('kit:choose');
  const picker = {
    mode: 'date',
    value: momentOn(date, NOON),
    onChange: ({ type }, moment) => type === 'set' && onChange(dateOf(moment)),
  };

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // The wheels report only changes, so the date that they start on has to count as chosen.
    if (!value) onChange(date);
    setUnfolded(!unfolded);
  }

  function clear() {
    setUnfolded(false);
    onChange('');
  }

  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      aside={optional && value ? <TextButton label={t('clearDate')} onPress={clear} /> : null}
    >
      <Tappable
        aria-label={`${label}: ${shown}`}
        style={[controlStyles.box, styles.box, error && controlStyles.invalid]}
        onPress={open}
      >
        <Text color={value ? colors.ink : colors.placeholder}>{shown}</Text>
        <Icon name="calendar-blank-outline" color={colors.secondary} />
      </Tappable>
      {unfolded && (
        <DateTimePicker
          {...picker}
          display="spinner"
          themeVariant="light"
          locale={formatLocale()}
          style={styles.wheels}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  wheels: { alignSelf: 'center' },
});
