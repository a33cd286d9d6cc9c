import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { vehicleName } from '../../utils/garageFormat';
import { DocumentsTab } from '../documents/DocumentsTab';
import { ExpensesTab } from '../expenses/ExpensesTab';
import { PlateChip, Screen } from '../kit';
import { MileageTab } from '../mileage/MileageTab';
import { RemindersTab } from '../reminders/RemindersTab';
import { OverviewTab } from './OverviewTab';
import { VehicleTabs } from './VehicleTabs';

const TABS = {
  overview: { icon: 'car-outline', Tab: OverviewTab },
  reminders: { icon: 'bell-outline', Tab: RemindersTab },
  mileage: { icon: 'speedometer', Tab: MileageTab },
  expenses: { icon: 'receipt-text-outline', Tab: ExpensesTab },
  documents: { icon: 'file-lock-outline', Tab: DocumentsTab },
};

export function VehicleScreen({ vehicle }) {
  const { t } = useTranslation('garage');
  const params = useLocalSearchParams();
  const tab = Object.keys(TABS).includes(params.tab) ? params.tab : 'overview';
  const { Tab } = TABS[tab];

  return (
    <Screen
      scroll={false}
      title={vehicleName(vehicle) || t('vehicle.unnamed')}
      actions={<PlateChip plate={vehicle.plate} />}
    >
      <VehicleTabs
        tabs={TABS}
        value={tab}
        onChange={(chosen) => router.setParams({ tab: chosen })}
      />
      <Tab vehicle={vehicle} />
    </Screen>
  );
}
