import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../context/ToastContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { announceMissed, noteAnnounced, unreadReplies } from '../services/announcements';
import { onLive } from '../services/live';
import { pushGateway } from '../services/pushGateway';
import { conversationHref } from '../utils/address';
import { errorText } from '../utils/errorText';
import { notificationFor } from '../utils/wording';
import { useDeviceRegistration } from './useDeviceRegistration';
import { inForeground, useForeground } from './useForeground';
import { useInboxQuery } from './useInbox';
import { useProfile } from './useProfile';

// A notification that cannot be raised is no loss: the message is in the inbox all the same.
const ignore = () => {};

/** Tells of replies and unsent messages: by notification in the background, by toast in the app. */
export function useMessageAlerts() {
  const { t } = useTranslation('messages');
  const { storage, outbox } = useWorkspace();
  const toast = useToast();
  const pathname = usePathname();
  const foreground = useForeground();
  const { conversations } = useInboxQuery();
  const wanted = useProfile().data?.notifyMessages ?? true;
  useDeviceRegistration();

  const open = useEffectEvent((url) => url !== pathname && router.push(url));

  const announce = useEffectEvent((reply) => {
    const notification = notificationFor(reply);
    const { title, body, url } = notification;
    noteAnnounced(storage, [reply.message.id]);
    if (!wanted) return;
    if (!inForeground()) return pushGateway.show(notification).catch(ignore);
    if (url === pathname) return;
    const onPress = () => router.push(url);
    toast.show({ title, message: body, tone: 'info', icon: 'message-text', onPress });
  });

  const warn = useEffectEvent(({ kind, payload, refusal }) => {
    if (kind !== 'message') return;
    const { conversationId, address } = payload;
    if (pathname === `/conversation/${conversationId ?? 'new'}`) return;
    toast.show({
      title: t('status.refused'),
      message: errorText(refusal),
      tone: 'danger',
      icon: 'alert-circle-outline',
      onPress: () => router.push(conversationHref({ id: conversationId, address })),
    });
  });

  useEffect(() => {
    const stops = [
      pushGateway.onReply((reply) => announce(reply)),
      pushGateway.onOpen((url) => open(url)),
      outbox.onRefusal((entry) => warn(entry)),
      onLive('connect', () => inForeground() || announceMissed(storage).catch(ignore)),
    ];
    return () => stops.forEach((stop) => stop());
    // eslint-disable-next-line react-hooks/exhaustive-deps -- effect events are not dependencies
  }, [outbox, storage]);

  // The tab's count has told of these, so the background check need not.
  useEffect(() => {
    if (!foreground) return;
    noteAnnounced(
      storage,
      unreadReplies(conversations).map(({ message }) => message.id),
    );
  }, [storage, conversations, foreground]);

  // The next person to sign in must not see this account's toast.
  useEffect(() => toast.hide, [toast]);
}
