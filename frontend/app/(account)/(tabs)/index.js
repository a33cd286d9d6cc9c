import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/kit';

export default function Tab() {
  const { t } = useTranslation();
  return <Screen tab title={t('tabs.messages')} />;
}
