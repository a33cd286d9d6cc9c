import { UploadScreen } from '../../../../components/documents/UploadScreen';
import { VehicleRoute } from '../../../../components/garage/VehicleRoute';

export default function Upload() {
  return <VehicleRoute screen={UploadScreen} />;
}
