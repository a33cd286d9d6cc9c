import { formatDate } from './garageFormat';
import { joinParts } from './wording';

export const reminderName = ({ type, title }, t) => title || t(`garage:reminders.types.${type}`);

export function daysLeftText(daysLeft, t) {
  if (daysLeft === 0) return t('garage:reminders.dueToday');
  return daysLeft > 0
    ? t('garage:reminders.daysLeft', { count: daysLeft })
    : t('garage:reminders.daysOver', { count: -daysLeft });
}

/** What a planned notification says, and the screen that it opens. */
export const describeAlert = ({ reminder, daysLeft, at }, plate, t) => ({
  at,
  title: joinParts(reminderName(reminder, t), plate),
  body: joinParts(daysLeftText(daysLeft, t), formatDate(reminder.dueDate)),
  url: reminder.vehicleId ? `/vehicle/${reminder.vehicleId}?tab=reminders` : '/licence',
});
