import { PDF_MIME } from '@driver-messaging/common/documents';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDocumentAddress, useDocuments } from '../../hooks/useDocuments';
import { formatSize } from '../../utils/garageFormat';
import { joinParts } from '../../utils/wording';
import { TabList } from '../garage/TabList';
import { Card, space, Text } from '../kit';
import { Thumbnail } from './Thumbnail';

function PhotoThumbnail({ document }) {
  const uri = useDocumentAddress(document).data;
  return <Thumbnail source={uri && { uri, cacheKey: document.id }} style={styles.picture} />;
}

function Tile({ document }) {
  const { t } = useTranslation('garage');
  const { id, vehicleId, title, type, mime, sizeBytes } = document;
  return (
    <Card
      style={styles.tile}
      onPress={() => router.navigate(`/vehicle/${vehicleId}/document/${id}`)}
    >
      {mime === PDF_MIME ? (
        <Thumbnail isPdf style={styles.picture} />
      ) : (
        <PhotoThumbnail key={id} document={document} />
      )}
      <View style={styles.words}>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption">
          {joinParts(t(`documents.types.${type}`), formatSize(sizeBytes))}
        </Text>
      </View>
    </Card>
  );
}

export function DocumentsTab({ vehicle }) {
  const query = useDocuments(vehicle.id);
  return (
    <TabList
      resource="documents"
      icon="file-lock-outline"
      query={query}
      data={query.data ?? []}
      numColumns={2}
      ItemSeparatorComponent={null}
      contentContainerStyle={styles.grid}
      renderItem={({ item }) => <Tile document={item} />}
      onAdd={() => router.navigate(`/vehicle/${vehicle.id}/upload`)}
    />
  );
}

const styles = StyleSheet.create({
  grid: { padding: space.gutter - space.row / 2 },
  tile: { flexGrow: 1, margin: space.row / 2, padding: 0, overflow: 'hidden' },
  picture: { aspectRatio: 4 / 3 },
  words: { padding: space.row, gap: 2 },
});
