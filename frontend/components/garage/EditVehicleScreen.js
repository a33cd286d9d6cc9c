import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useVehicleActions } from '../../hooks/useVehicleActions';
import { useZodForm } from '../../hooks/useZodForm';
import { joinParts } from '../../utils/wording';
import { detailsAsTyped, vehicleEditForm } from '../../utils/garageForms';
import { goBack } from '../../utils/navigation';
import { Screen, SubmitButton, Text } from '../kit';
import { DetailFields } from './DetailFields';

export function EditVehicleScreen({ vehicle }) {
  const { t } = useTranslation('garage');
  const { edit } = useVehicleActions();
  const form = useZodForm(vehicleEditForm, detailsAsTyped(vehicle));
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  async function save(details) {
    await edit(vehicle.id, details);
    allowLeaving();
    goBack();
  }

  return (
    <Screen
      white
      title={t('vehicle.edit')}
      subtitle={joinParts(vehicle.plate, t(`countries:${vehicle.country}`))}
      footer={<SubmitButton form={form} label={t('kit:save')} onPress={form.submit(save)} />}
    >
      <DetailFields form={form} />
      <Text variant="hint">{t('vehicle.plateIsFixed')}</Text>
    </Screen>
  );
}
