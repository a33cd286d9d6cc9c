import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { vehicleName } from '../../utils/garageFormat';
import { DocumentsTab } from '../documents/DocumentsTab';
import { ExpensesTab } from '../expenses/ExpensesTab';
import { Chips, PlateChip, Screen } from '../kit';
import { MileageTab } from '../mileage/MileageTab';
import { RemindersTab } from '../reminders/RemindersTab';
import { optionsOf } from './options';
import { OverviewTab } from './OverviewTab';

const TABS = {
  overview: OverviewTab,
  reminders: RemindersTab,
  mileage: MileageTab,
  expenses: ExpensesTab,
  documents: DocumentsTab,
};
const TAB_NAMES = Object.keys(TABS);

export function VehicleScreen({ vehicle }) {
  const { t } = useTranslation('garage');
  const params = useLocalSearchParams();
  const tab = TAB_NAMES.includes(params.tab) ? params.tab : 'overview';
  const Tab = TABS[tab];

  return (
    <Screen
      scroll={false}
      title={vehicleName(vehicle) || t('vehicle.unnamed')}
      actions={<PlateChip plate={vehicle.plate} />}
    >
      <Chips
        tabs
        label={vehicle.plate}
        options={optionsOf(TAB_NAMES, 'tabs', t)}
        value={tab}
        onChange={(chosen) => router.setParams({ tab: chosen })}
      />
      <Tab vehicle={vehicle} />
    </Screen>
  );
}
