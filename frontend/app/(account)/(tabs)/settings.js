import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NotificationSection } from '../../../components/account/NotificationSection';
import { ProfileSection } from '../../../components/account/ProfileSection';
import { Section } from '../../../components/account/Section';
import { QueryState, Row, Screen } from '../../../components/kit';
import { useLeaving } from '../../../hooks/useLeaving';
import { useProfile } from '../../../hooks/useProfile';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { PROFILE } from '../../../services/account';

export default function SettingsTab() {
  const { t } = useTranslation('account');
  const profile = useProfile();
  useRefetchOnFocus(PROFILE);
  const { exportData, exporting, askToSignOut, askToDelete } = useLeaving();

  return (
    <Screen tab title={t('kit:tabs.settings')}>
      {profile.data ? (
        <>
          <ProfileSection profile={profile.data} />
          <NotificationSection profile={profile.data} />
        </>
      ) : (
        <QueryState query={profile} />
      )}
      <Section title={t('settings.privacy')}>
        <Row icon="cancel" label={t('blocked.title')} onPress={() => router.navigate('/blocked')} />
        <Row
          icon="download-outline"
          label={t('export.action')}
          hint={t(exporting ? 'export.busy' : 'export.hint')}
          disabled={exporting}
          onPress={exportData}
        />
      </Section>
      <Section title={t('settings.account')}>
        <Row icon="logout" label={t('signOut.action')} onPress={askToSignOut} />
        <Row
          destructive
          icon="account-remove-outline"
          label={t('deletion.action')}
          onPress={askToDelete}
        />
      </Section>
    </Screen>
  );
}
