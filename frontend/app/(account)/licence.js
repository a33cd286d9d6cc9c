import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/kit';
import { RemindersTab } from '../../components/reminders/RemindersTab';

export default function Licence() {
  const { t } = useTranslation('garage');
  return (
    <Screen scroll={false} title={t('reminders.types.licence')}>
      <RemindersTab />
    </Screen>
  );
}
