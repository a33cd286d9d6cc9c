import { ViewerScreen } from '../../../../../components/documents/ViewerScreen';
import { VehicleRoute } from '../../../../../components/garage/VehicleRoute';

export default function Viewer() {
  return <VehicleRoute screen={ViewerScreen} />;
}
