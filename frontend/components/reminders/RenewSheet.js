import { plusMonths } from '@driver-messaging/common/dates';
import { useTranslation } from 'react-i18next';
import { useWriter } from '../../hooks/useRecords';
import { useZodForm } from '../../hooks/useZodForm';
import { formatDate } from '../../utils/garageFormat';
import { renewalForm } from '../../utils/garageForms';
import { reminderName } from '../../utils/reminderText';
import { DateField } from '../garage/DateField';
import { FormField, Sheet, SubmitButton } from '../kit';

export function RenewSheet({ reminder, onClose }) {
  const { t } = useTranslation('garage');
  const writer = useWriter('reminders');
  const form = useZodForm(renewalForm(reminder), { dueDate: plusMonths(reminder.dueDate, 12) });
  const save = ({ dueDate }) => writer.renew(reminder, dueDate).then(onClose);

  return (
    <Sheet
      title={reminderName(reminder, t)}
      dirty={form.formState.isDirty}
      footer={<SubmitButton form={form} label={t('reminders.renew')} onPress={form.submit(save)} />}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="dueDate"
        as={DateField}
        label={t('reminders.nextDueDate')}
        hint={t('reminders.renewHint', { date: formatDate(reminder.dueDate) })}
      />
    </Sheet>
  );
}
