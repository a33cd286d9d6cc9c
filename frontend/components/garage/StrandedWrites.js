import { useTranslation } from 'react-i18next';
import { useOutboxEntries } from '../../hooks/useOutbox';
import { isGarageWrite, isRefused, resourceOf } from '../../services/garage/waiting';
import { formatDate } from '../../utils/garageFormat';
import { joinParts } from '../../utils/wording';
import { Card, Text, WaitingRow } from '../kit';

/** Refused writes whose car was deleted on another phone, which no tab is left to show. */
export function StrandedWrites({ vehicles }) {
  const { t } = useTranslation('garage');
  const isGone = (vehicleId) => vehicleId && !vehicles.some(({ id }) => id === vehicleId);

  return useOutboxEntries(isGarageWrite)
    .filter((entry) => isGarageWrite(entry) && isRefused(entry) && isGone(entry.payload.vehicleId))
    .map((entry) => (
      <WaitingRow key={entry.id} entry={entry} detail={t('vehicle.gone')}>
        <Card>
          <Text variant="title">
            {joinParts(
              t(`tabs.${resourceOf(entry)}`),
              formatDate(entry.payload.date ?? entry.payload.dueDate),
            )}
          </Text>
        </Card>
      </WaitingRow>
    ));
}
