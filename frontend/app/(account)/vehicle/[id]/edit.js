import { EditVehicleScreen } from '../../../../components/garage/EditVehicleScreen';
import { VehicleRoute } from '../../../../components/garage/VehicleRoute';

export default function EditVehicle() {
  return <VehicleRoute screen={EditVehicleScreen} />;
}
