import AsyncStorage from '@react-native-async-storage/async-storage';
import { searchRoutes } from '@twinrail/planner';

import { hashText } from '../../testing/hashText';
import formatVersion1Items from '../../testing/storedData/formatVersion1.json';
import { buildTestQuery, getInstant } from '../../testing/testNetwork';
import { loadAlarms, useAlarmStore } from '../features/alarms/alarmStore';
import { loadBookings, useBookingStore } from '../features/bookings/bookingStore';
import { loadHistory, useHistoryStore } from '../features/history/historyStore';
import { loadPlanStations, usePlanStore } from '../features/plan/planStore';
import { loadSettings, useSettingsStore } from '../features/settings/settingsStore';
import { loadCachedTimetable, useTimetableStore } from '../features/timetable/timetableStore';
import { loadTrips, useTripStore } from '../features/trips/tripStore';

// The fixture is what release 1.0.0 leaves on a phone. Never edit it: when a schema change fails
// a test here, make the app read the old form too.
describe('storage in format version 1', () => {
  beforeEach(() => AsyncStorage.multiSet(Object.entries(formatVersion1Items)));

  it('opens a trip', async () => {
    await loadTrips();

    expect(useTripStore.getState().records).toMatchObject([
      {
        id: 'trip-1',
        legs: [
          { depAt: getInstant('09:30'), timetableChange: { originalDepAt: getInstant('09:28') } },
          { id: 'leg-2', trainNumber: '0625', arrAt: getInstant('12:06'), walkMinutes: 5 },
        ],
      },
    ]);
  });

  it('opens the booking of a leg and one entered by hand', async () => {
    await loadBookings();

    expect(useBookingStore.getState().records).toMatchObject([
      { code: 'AB12', legId: 'leg-2', tickets: 2, note: '靠窗', state: 'active' },
      { code: '7654321', legId: null, run: null, state: 'cancelled' },
    ]);
  });

  it('opens an alarm', async () => {
    await loadAlarms();

    expect(useAlarmStore.getState().records).toMatchObject([
      { legId: 'leg-2', leadMinutes: 5, fireAt: getInstant('12:01'), state: 'scheduled' },
    ]);
  });

  it('opens a history entry', async () => {
    await loadHistory();

    expect(useHistoryStore.getState().records).toMatchObject([
      { from: { id: 'TRA-7360' }, to: { id: 'HSR-1060' }, modes: ['TRA', 'HSR'], useCount: 1 },
    ]);
  });

  it('opens the settings', async () => {
    await loadSettings();

    expect(useSettingsStore.getState()).toMatchObject({
      modes: ['HSR'],
      icCardOnly: true,
      extraTransferMinutes: 10,
      liveStationId: 'TRA-1100',
      recentStationIds: ['TRA-7360'],
      language: 'zh-Hant',
      appearance: 'dark',
    });
  });

  it('opens the stations of Plan', async () => {
    await loadPlanStations();

    expect(usePlanStore.getState()).toMatchObject({
      from: { id: 'TRA-7360' },
      to: { id: 'HSR-1060' },
      via: null,
    });
  });

  it('opens a timetable cache that can be searched', async () => {
    await loadCachedTimetable({ hashText });

    const { timetable } = useTimetableStore.getState().current;
    expect(searchRoutes(timetable, buildTestQuery({ toId: 'HSR-1060' })).routes).toMatchObject([
      { depAt: getInstant('09:30'), arrAt: getInstant('12:06'), totalFareNtd: 1472 },
    ]);
  });
});
