import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { openSystemSettings } from '../../services/notificationPermission';
import { Notice } from './Notice';

/**
 * Says what is missed (`effect`) while notifications are denied. With `offer`, it also offers to
 * turn them on when the system has not asked yet.
 */
export function PermissionBanner({ effect, offer = true, style }) {
  const { t } = useTranslation();
  const { permission, ask } = useNotificationPermission();
  const shared = { icon: 'bell-off-outline', title: t('permission.off'), style };

  if (permission === 'undetermined' && offer) {
    const action = { label: t('permission.turnOn'), onPress: ask };
    return <Notice {...shared} message={effect} action={action} />;
  }
  if (permission !== 'denied') return null;
  return openSystemSettings ? (
    <Notice
      {...shared}
      tone="warning"
      message={effect}
      action={{ label: t('permission.openSettings'), onPress: openSystemSettings }}
    />
  ) : (
    <Notice {...shared} tone="warning" message={`${effect} ${t('permission.inBrowser')}`} />
  );
}
