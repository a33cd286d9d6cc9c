import { dateOf } from '@driver-messaging/common/dates';
import { higherEarlierReading } from '@driver-messaging/common/mileage';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/DialogContext';
import { useRecords } from '../../hooks/useRecords';
import { useZodForm } from '../../hooks/useZodForm';
import { formatDate, formatKm } from '../../utils/garageFormat';
import { readingForm } from '../../utils/garageForms';
import { DateField } from '../garage/DateField';
import { RecordSheet } from '../garage/RecordSheet';
import { FormField } from '../kit';

export function ReadingSheet(props) {
  const { vehicleId, row } = props;
  const { t } = useTranslation('garage');
  const confirm = useConfirm();
  const { records } = useRecords('mileage', vehicleId);
  const form = useZodForm(readingForm, {
    odometerKm: String(row?.odometerKm ?? ''),
    date: row?.date ?? dateOf(new Date()),
  });

  function warnIfLower(values) {
    const others = records.filter(({ clientId }) => clientId !== row?.clientId);
    const earlier = higherEarlierReading({ createdAt: row?.createdAt, ...values }, others);
    return (
      !earlier ||
      confirm({
        icon: 'alert-outline',
        title: t('mileage.lower'),
        message: t('mileage.lowerHint', {
          km: formatKm(earlier.odometerKm),
          date: formatDate(earlier.date),
        }),
        confirmLabel: t('mileage.saveAnyway'),
        cancelLabel: t('mileage.correct'),
      })
    );
  }

  return (
    <RecordSheet resource="mileage" form={form} beforeSave={warnIfLower} {...props}>
      <FormField form={form} name="odometerKm" label={t('mileage.odometer')} inputMode="numeric" />
      <FormField form={form} name="date" as={DateField} label={t('date')} />
    </RecordSheet>
  );
}
