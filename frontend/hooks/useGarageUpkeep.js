import { planNotifications } from '@driver-messaging/common/reminders';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { documentsQuery } from '../services/garage/documents';
import { recordsQuery } from '../services/garage/records';
import { scheduleAlerts } from '../services/garage/reminderAlerts';
import { describeAlert } from '../utils/reminderText';
import { useNotificationPermission } from './useNotificationPermission';
import { useProfile } from './useProfile';
import { useRecords } from './useRecords';
import { useVehicles } from './useVehicles';

/** Rebuilds the phone's notifications on every change, and after every fetch, which tops them up. */
function useReminderAlerts() {
  const vehicles = useVehicles().data;
  const { t } = useTranslation('garage');
  const { records, query } = useRecords('reminders');
  const wanted = useProfile().data?.notifyReminders;
  const { permission } = useNotificationPermission();
  const { isFetching } = query;
  const known = Boolean(vehicles && query.data) && wanted !== undefined;

  useEffect(() => {
    if (!known) return;
    const plates = new Map(vehicles.map(({ id, plate }) => [id, plate]));
    const reminders = records.filter(({ vehicleId }) => !vehicleId || plates.has(vehicleId));
    const plan = wanted ? planNotifications(reminders, new Date()) : [];
    scheduleAlerts(
      plan.map((alert) => describeAlert(alert, plates.get(alert.reminder.vehicleId), t)),
    );
  }, [known, records, vehicles, wanted, permission, isFetching, t]);
}

/** Fetches what this phone has never seen, so that a tab first opened offline has its rows. */
function useOfflineCopy() {
  const queryClient = useQueryClient();
  const { data: vehicles, isFetching } = useVehicles();

  useEffect(() => {
    if (isFetching) return;
    for (const { id } of vehicles ?? []) {
      Promise.allSettled([
        queryClient.ensureInfiniteQueryData(recordsQuery('mileage', id)),
        queryClient.ensureInfiniteQueryData(recordsQuery('expenses', id)),
        queryClient.ensureQueryData(documentsQuery(id)),
      ]);
    }
  }, [queryClient, vehicles, isFetching]);
}

/** The garage's work that belongs to no screen. */
export function useGarageUpkeep() {
  useReminderAlerts();
  useOfflineCopy();
}
