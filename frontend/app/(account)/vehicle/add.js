export { AddVehicleScreen as default } from '../../../components/garage/AddVehicleScreen';
