import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useVehicles } from '../../hooks/useVehicles';
import { MissingScreen } from './MissingScreen';

/** Draws `screen` for the vehicle that the address names, or says why it cannot. */
export function VehicleRoute({ screen: Found }) {
  const { t } = useTranslation('garage');
  const { id } = useLocalSearchParams();
  const query = useVehicles();
  const vehicle = query.data?.find((other) => other.id === id);
  if (vehicle) return <Found vehicle={vehicle} />;

  return (
    <MissingScreen
      title={t('kit:tabs.garage')}
      query={query}
      icon="car-off"
      gone={t('vehicle.gone')}
    />
  );
}
