import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Column, TimeZoneNote, useStackContentStyle, type Action } from '../../components';
import type { Journey } from '../../domain/journey';
import { getTrainId } from '../../domain/train';
import { useLocale } from '../../i18n';
import { useOpenScreen } from '../../navigation';
import { useNow, useServices } from '../../services';
import { AlarmSheet } from '../alarms/AlarmSheet';
import { ServiceAlerts } from '../delays/ServiceAlerts';
import { useDelays } from '../delays/useDelays';
import { useSearchOptions } from '../results/useRunSearch';
import { useSettingsStore } from '../settings/settingsStore';
import type { Trip } from '../trips/trip';
import { useSaveTrip } from '../trips/useTripActions';
import { createRerouteQuery } from './createRerouteQuery';
import { JourneySummary } from './JourneySummary';
import { JourneyTimeline } from './JourneyTimeline';
import { LegNotices } from './LegNotices';
import { findPosition, trackJourney } from './trackJourney';

interface JourneyViewProps {
  journey: Journey;
  /** The saved form of `journey`, if there is one. */
  trip: Trip | undefined;
}

/** The body of Route Detail, for a search result and for a saved trip. */
export function JourneyView({ journey, trip }: JourneyViewProps): ReactNode {
  const { t } = useLocale();
  const { clock } = useServices();
  const now = useNow();
  const openScreen = useOpenScreen();
  const saveTrip = useSaveTrip();
  const options = useSearchOptions();
  const modes = useSettingsStore((settings) => settings.modes);
  const { delays, alerts } = useDelays(journey.legs);
  const [alarmLegIndex, setAlarmLegIndex] = useState<number | null>(null);
  const trackedLegs = trackJourney(journey, delays, now);
  const position = findPosition(trackedLegs, now);

  function getRerouteAction(legIndex: number): Action {
    return {
      label: t('route.findAnotherWay'),
      onPress: () => {
        const query = createRerouteQuery(
          journey,
          trackedLegs[legIndex - 1],
          { ...options, modes },
          clock.now(),
        );
        openScreen('Results', { query });
      },
    };
  }

  async function openAlarmSheet(legIndex: number): Promise<void> {
    if (trip || (await saveTrip(journey))) setAlarmLegIndex(legIndex);
  }

  return (
    <>
      <ScrollView contentContainerStyle={useStackContentStyle()}>
        <Column gap="md">
          <ServiceAlerts alerts={alerts} operators={journey.legs.map((leg) => leg.operator)} />
          {trackedLegs.map(
            (trackedLeg, index) =>
              position &&
              index >= position.legIndex && (
                <LegNotices
                  key={getTrainId(trackedLeg.leg)}
                  trackedLeg={trackedLeg}
                  rerouteAction={getRerouteAction(index)}
                />
              ),
          )}
          <JourneySummary journey={journey} />
          <JourneyTimeline
            journey={journey}
            trip={trip}
            trackedLegs={trackedLegs}
            getRerouteAction={getRerouteAction}
            onAlarmPress={(legIndex) => void openAlarmSheet(legIndex)}
          />
          <TimeZoneNote />
        </Column>
      </ScrollView>
      {trip && alarmLegIndex !== null && (
        <AlarmSheet trip={trip} legIndex={alarmLegIndex} onClose={() => setAlarmLegIndex(null)} />
      )}
    </>
  );
}
