import { inOrderOfUrgency } from '@driver-messaging/common/reminders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/useProfile';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { canScheduleAlerts } from '../../services/garage/reminderAlerts';
import { layout } from '../garage/layout';
import { RecordList } from '../garage/RecordList';
import { Notice, PermissionBanner } from '../kit';
import { ReminderCard } from './ReminderCard';
import { ReminderSheet } from './ReminderSheet';
import { RenewSheet } from './RenewSheet';

function AlertsOff({ offer }) {
  const { t } = useTranslation('garage');
  return useProfile().data?.notifyReminders === false ? (
    <Notice icon="bell-off-outline" message={t('reminders.switchedOff')} style={layout.aboveList} />
  ) : (
    <PermissionBanner
      effect={t('reminders.withoutPermission')}
      offer={offer}
      style={layout.aboveList}
    />
  );
}

/** A car's reminders and the licence's, or without a `vehicle` the licence's alone. */
export function RemindersTab({ vehicle }) {
  const today = useToday();
  const { query, rows } = useRecords('reminders');
  const [renewing, setRenewing] = useState(null);
  const shown = rows.filter(({ vehicleId, type }) =>
    vehicle ? !vehicleId || vehicleId === vehicle.id : type === 'licence',
  );

  return (
    <>
      <RecordList
        resource="reminders"
        icon="bell-outline"
        vehicleId={vehicle?.id}
        query={query}
        rows={inOrderOfUrgency(shown)}
        header={<AlertsOff offer={canScheduleAlerts && shown.length > 0} />}
        Form={ReminderSheet}
        renderRow={(reminder, edit) => (
          <ReminderCard
            reminder={reminder}
            today={today}
            onEdit={edit}
            onRenew={() => setRenewing(reminder)}
          />
        )}
      />
      {renewing && <RenewSheet reminder={renewing} onClose={() => setRenewing(null)} />}
    </>
  );
}
