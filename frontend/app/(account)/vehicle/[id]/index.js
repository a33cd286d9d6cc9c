import { VehicleScreen } from '../../../../components/garage/VehicleScreen';
import { VehicleRoute } from '../../../../components/garage/VehicleRoute';

export default function Vehicle() {
  return <VehicleRoute screen={VehicleScreen} />;
}
