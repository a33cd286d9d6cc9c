import { Tabs } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../../../components/TabBar';
import { useInbox } from '../../../hooks/useInbox';

export default function HomeTabs() {
  const { t } = useTranslation();
  const { unread } = useInbox();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen
        name="index"
        options={{ title: t('tabs.messages'), icon: 'message-text', tabBarBadge: unread }}
      />
      <Tabs.Screen name="garage" options={{ title: t('tabs.garage'), icon: 'car' }} />
      <Tabs.Screen name="settings" options={{ title: t('tabs.settings'), icon: 'cog' }} />
    </Tabs>
  );
}
