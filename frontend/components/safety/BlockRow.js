import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafety } from '../../hooks/useSafety';
import { formatDay } from '../../utils/clock';
import { driverText } from '../../utils/wording';
import { Button, Card, space, Text } from '../kit';
import { DriverName } from '../messages/DriverName';

export function BlockRow({ block: { conversationId, other, createdAt } }) {
  const { t } = useTranslation('messages');
  const { unblock } = useSafety();
  const [busy, setBusy] = useState(false);

  function press() {
    setBusy(true);
    unblock(conversationId).finally(() => setBusy(false));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <DriverName driver={other} />
        <Text variant="caption">{formatDay(createdAt)}</Text>
      </View>
      <Button
        compact
        variant="secondary"
        label={t('block.undo')}
        aria-label={`${t('block.undo')} ${driverText(other)}`}
        busy={busy}
        onPress={press}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.row },
  words: { flex: 1, gap: space.xs },
});
