import { daysBetween } from '@driver-messaging/common/dates';
import { reminderState } from '@driver-messaging/common/reminders';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { daysLeftText } from '../../utils/reminderText';
import { Pill } from '../kit';

export const STATE_TONES = { upcoming: 'info', due: 'warning', overdue: 'danger', done: 'success' };

/** The days left, in the colour of the reminder's state. */
export function DuePill({ reminder }) {
  const { t } = useTranslation('garage');
  const today = useToday();
  return (
    <Pill
      tone={STATE_TONES[reminderState(reminder, today)]}
      label={daysLeftText(daysBetween(today, reminder.dueDate), t)}
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({ pill: { alignSelf: 'center' } });
