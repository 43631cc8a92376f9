import { useIsFocused } from '@react-navigation/native';
import type { Station, Timetable } from '@twinrail/planner';
import { useEffect, useState } from 'react';

import { useIsAppActive } from '../../api/useConnectionState';
import { showToast } from '../../components';
import { useLocale } from '../../i18n';
import { useServices } from '../../services';
import { updateSettings, useSettingsStore } from '../settings/settingsStore';
import { locateStation, type LocationFailure, type LocationResult } from './locateStation';

interface BoardStation {
  station: Station | undefined;
  /** Why there is no station. Undefined while the position is being read. */
  failure: LocationFailure | undefined;
  isLocating: boolean;
  showNearestStation: () => Promise<void>;
}

/** The station that the rider chose, or else the nearest one. */
export function useBoardStation(timetable: Timetable): BoardStation {
  const { t } = useLocale();
  const { location } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const chosenStationId = useSettingsStore((settings) => settings.liveStationId);
  const chosenStation = timetable.stationsById.get(chosenStationId ?? '');
  const [result, setResult] = useState<LocationResult>();
  const [isLocating, setIsLocating] = useState(false);
  const nearestStation =
    result?.status === 'found' ? timetable.stationsById.get(result.stationId) : undefined;
  const station = chosenStation ?? nearestStation;

  // The position is read each time the board comes into view, and never for another screen.
  const needsPosition = isFocused && isAppActive && !chosenStation;
  useEffect(() => {
    if (!needsPosition) return;
    void locateStation(location, timetable.snapshot.stations, { mayPrompt: false }).then((next) =>
      setResult((previous) =>
        previous?.status === 'found' && next.status !== 'found' ? previous : next,
      ),
    );
  }, [location, timetable, needsPosition]);

  async function showNearestStation(): Promise<void> {
    setIsLocating(true);
    const nextResult = await locateStation(location, timetable.snapshot.stations, {
      mayPrompt: true,
    });
    setIsLocating(false);
    // The rider picked a station while the position was being read.
    if (useSettingsStore.getState().liveStationId !== chosenStationId) return;

    if (nextResult.status !== 'found' && station) {
      showToast('error', t(`live.location.${nextResult.status}`));
    } else {
      setResult(nextResult);
      updateSettings({ liveStationId: null });
    }
  }

  const failure = isLocating || result?.status === 'found' ? undefined : result?.status;
  return { station, failure, isLocating, showNearestStation };
}
