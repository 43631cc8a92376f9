import { uniq } from 'es-toolkit/array/uniq';

import { updateSettings, useSettingsStore } from '../settings/settingsStore';

const RECENT_STATION_COUNT = 5;

export function recordRecentStations(stationIds: string[]): void {
  const { recentStationIds } = useSettingsStore.getState();
  updateSettings({
    recentStationIds: uniq([...stationIds, ...recentStationIds]).slice(0, RECENT_STATION_COUNT),
  });
}
