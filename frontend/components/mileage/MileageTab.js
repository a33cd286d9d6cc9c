import { newestFirst } from '@driver-messaging/common/dates';
import { averageKmPerMonth } from '@driver-messaging/common/mileage';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords';
import { formatDate, formatKm } from '../../utils/garageFormat';
import { Figure } from '../garage/Figure';
import { layout } from '../garage/layout';
import { RecordList } from '../garage/RecordList';
import { Card, Text } from '../kit';
import { ReadingSheet } from './ReadingSheet';

const renderReading = ({ odometerKm, date }, edit) => (
  <Card style={[layout.wrap, layout.spread]} onPress={edit}>
    <Text variant="title">{formatKm(odometerKm)}</Text>
    <Text variant="hint">{formatDate(date)}</Text>
  </Card>
);

export function MileageTab({ vehicle }) {
  const { t } = useTranslation('garage');
  const { query, rows, records } = useRecords('mileage', vehicle.id);
  const average = averageKmPerMonth(records);
  const summary =
    average === null ? (
      <Text variant="hint" style={layout.aboveList}>
        {t('mileage.noAverage')}
      </Text>
    ) : (
      <Figure label={t('mileage.average')} values={[formatKm(average)]} style={layout.aboveList} />
    );

  return (
    <RecordList
      resource="mileage"
      icon="speedometer"
      vehicleId={vehicle.id}
      query={query}
      rows={[...rows].sort(newestFirst)}
      header={rows.length > 0 && summary}
      Form={ReadingSheet}
      renderRow={renderReading}
    />
  );
}
