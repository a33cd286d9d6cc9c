import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  List,
  PermissionBanner,
  QueryState,
  Screen,
  space,
} from '../../../components/kit';
import { InboxRow } from '../../../components/messages/InboxRow';
import { MoreRows } from '../../../components/messages/MoreRows';
import { OfflineStrip } from '../../../components/messages/OfflineStrip';
import { useDrafts } from '../../../hooks/useDrafts';
import { useInbox } from '../../../hooks/useInbox';
import { useNextPage } from '../../../hooks/useNextPage';
import { useProfile } from '../../../hooks/useProfile';
import { useVehicles } from '../../../hooks/useVehicles';

export default function MessagesTab() {
  const { t } = useTranslation('messages');
  const { query, rows } = useInbox();
  const loadMore = useNextPage(query);
  const draftOf = useDrafts();
  const hasCar = useVehicles().data?.length > 0;
  const wantsAlerts = useProfile().data?.notifyMessages;
  const empty = rows.length === 0;

  const banner = wantsAlerts && (
    <PermissionBanner
      effect={t('permission')}
      offer={hasCar || !empty}
      style={!empty && styles.banner}
    />
  );
  return (
    <Screen
      tab
      title={t('kit:tabs.messages')}
      strip={<OfflineStrip />}
      scroll={empty}
      footer={
        <Button
          icon="pencil-outline"
          label={t('compose.title')}
          onPress={() => router.navigate('/compose')}
        />
      }
    >
      {empty ? (
        <>
          {banner}
          {query.data ? (
            <EmptyState
              icon="message-text-outline"
              title={t('inbox.empty')}
              hint={t(hasCar ? 'inbox.hint' : 'inbox.hintWithoutCar')}
            />
          ) : (
            <QueryState query={query} />
          )}
        </>
      ) : (
        <List
          data={rows}
          renderItem={({ item }) => <InboxRow row={item} draft={draftOf(item.conversation)} />}
          ListHeaderComponent={banner || null}
          ListFooterComponent={
            query.hasNextPage ? (
              <MoreRows failed={query.isError} onRetry={() => query.fetchNextPage()} />
            ) : null
          }
          onEndReached={loadMore}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: space.row } });
