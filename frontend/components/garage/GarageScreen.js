import { nextDueReminder } from '@driver-messaging/common/reminders';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecords } from '../../hooks/useRecords';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useVehicles } from '../../hooks/useVehicles';
import { REMINDERS } from '../../services/garage/records';
import { VEHICLES } from '../../services/vehicles';
import { Button, Card, EmptyState, QueryState, Row, Screen, space } from '../kit';
import { DuePill } from '../reminders/DuePill';
import { StrandedWrites } from './StrandedWrites';
import { VehicleCard } from './VehicleCard';

function LicenceRow({ reminder }) {
  const { t } = useTranslation('garage');
  return (
    <Card style={styles.licence} onPress={() => router.navigate('/licence')}>
      <Row
        icon="card-account-details-outline"
        label={t('reminders.types.licence')}
        hint={reminder ? undefined : t('reminders.licenceHint')}
        trailing={reminder && <DuePill reminder={reminder} />}
      />
    </Card>
  );
}

export function GarageScreen() {
  const { t } = useTranslation('garage');
  const query = useVehicles();
  const { records: reminders } = useRecords('reminders');
  useRefetchOnFocus(VEHICLES);
  useRefetchOnFocus(REMINDERS);
  const vehicles = query.data;
  const nextDue = (wanted) => nextDueReminder(reminders.filter(wanted));
  const add = {
    icon: 'plus',
    label: t('vehicle.add'),
    onPress: () => router.navigate('/vehicle/add'),
  };

  return (
    <Screen
      tab
      title={t('kit:tabs.garage')}
      contentStyle={styles.list}
      footer={vehicles?.length > 0 ? <Button {...add} /> : null}
    >
      {vehicles ? <StrandedWrites vehicles={vehicles} /> : <QueryState query={query} />}
      {vehicles?.length === 0 && (
        <EmptyState icon="car-outline" title={t('empty')} hint={t('emptyHint')} action={add} />
      )}
      {vehicles?.map((vehicle) => (
        <VehicleCard
          key={vehicle.id}
          vehicle={vehicle}
          reminder={nextDue(({ vehicleId }) => vehicleId === vehicle.id)}
        />
      ))}
      <LicenceRow reminder={nextDue(({ type }) => type === 'licence')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.row },
  licence: { paddingVertical: space.xs },
});
