import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useVehicles } from '../../hooks/useVehicles';
import { EmptyState, QueryState, Screen } from '../kit';

/** Draws `screen` for the vehicle that the address names, or says why it cannot. */
export function VehicleRoute({ screen: Found }) {
  const { t } = useTranslation('garage');
  const { id } = useLocalSearchParams();
  const query = useVehicles();
  const vehicle = query.data?.find((other) => other.id === id);
  if (vehicle) return <Found vehicle={vehicle} />;

  return (
    <Screen title={t('kit:tabs.garage')}>
      {query.data && !query.isFetching ? (
        <EmptyState icon="car-off" title={t('vehicle.gone')} hint={t('goneHint')} />
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}
