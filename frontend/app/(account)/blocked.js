import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Screen, Text } from '../../components/kit';
import { BlockRow } from '../../components/safety/BlockRow';
import { useBlocks } from '../../hooks/useSafety';

export default function BlockedDrivers() {
  const { t } = useTranslation('account');
  const blocks = useBlocks();
  return (
    <Screen title={t('blocked.title')}>
      {!blocks.data && <QueryState query={blocks} />}
      {blocks.data?.length === 0 && (
        <EmptyState icon="cancel" title={t('blocked.empty')} hint={t('blocked.emptyHint')} />
      )}
      {blocks.data?.length > 0 && <Text variant="hint">{t('blocked.explanation')}</Text>}
      {blocks.data?.map((block) => (
        <BlockRow key={block.id} block={block} />
      ))}
    </Screen>
  );
}
