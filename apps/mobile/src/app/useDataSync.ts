import { useEffect } from 'react';

import { useIsOnline } from '../api/useConnectionState';
import { reportWrite, useHasPainted } from '../components';
import { loadAlarms, useAlarmStore } from '../features/alarms/alarmStore';
import { reconcileAlarms } from '../features/alarms/reconcileAlarms';
import {
  applyTimetableToBookings,
  loadBookings,
  useBookingStore,
} from '../features/bookings/bookingStore';
import { loadHistory } from '../features/history/historyStore';
import {
  loadCachedTimetable,
  refreshTimetableIfStale,
  useTimetable,
  useTimetableStore,
} from '../features/timetable/timetableStore';
import { applyTimetableToTrips, loadTrips, useTripStore } from '../features/trips/tripStore';
import { useLocale } from '../i18n';
import { useResumeEffect, useServices, type Services } from '../services';

/** Loads the rider's records, then aligns trips and bookings with the timetable, and alarms with trips. */
async function syncRecords(services: Services): Promise<void> {
  await Promise.all([loadHistory(), loadTrips(), loadBookings(), loadAlarms()]);

  // A store that failed to load says so on its own screen, and is tried again on resume.
  const timetable = useTimetableStore.getState().current?.timetable;
  if (timetable && useTripStore.getState().status === 'ready') {
    await reportWrite(applyTimetableToTrips(timetable, services.clock.now()));
  }
  if (useAlarmStore.getState().status === 'ready') {
    await reportWrite(reconcileAlarms(services, useTripStore.getState().records));
  }
  if (timetable && useBookingStore.getState().status === 'ready') {
    await reportWrite(applyTimetableToBookings(timetable, services.clock.now()));
  }
}

/** Reads storage after the first paint, and keeps its contents current from then on. */
export function useDataSync(): void {
  const services = useServices();
  const hasPainted = useHasPainted();
  const isOnline = useIsOnline();
  const isCacheRead = useTimetableStore((state) => state.isCacheRead);
  const timetable = useTimetable();
  const { language } = useLocale();

  useEffect(() => {
    if (hasPainted && !isCacheRead) void loadCachedTimetable(services);
  }, [services, hasPainted, isCacheRead]);

  // Runs again when the connection returns.
  useEffect(() => {
    if (isCacheRead) void refreshTimetableIfStale(services);
  }, [services, isCacheRead, isOnline]);

  // Runs again for a new timetable, and for a new language, in which pending alarms are rewritten.
  useEffect(() => {
    if (isCacheRead) void syncRecords(services);
  }, [services, isCacheRead, timetable, language]);

  useResumeEffect(() => {
    void refreshTimetableIfStale(services);
    void syncRecords(services);
  });
}
