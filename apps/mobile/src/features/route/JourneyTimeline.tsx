import { Fragment, type ReactNode } from 'react';

import { Card, type Action } from '../../components';
import {
  getAlightStop,
  getBoardStop,
  getLastLeg,
  getTravelDate,
  type Journey,
} from '../../domain/journey';
import { getTrainId } from '../../domain/train';
import { useOpenScreen } from '../../navigation';
import { useNow } from '../../services';
import type { Trip } from '../trips/trip';
import { LegActions } from './LegActions';
import { LegSection } from './LegSection';
import { findPosition, type TrackedLeg } from './trackJourney';
import { TransferBand } from './TransferBand';

interface JourneyTimelineProps {
  journey: Journey;
  trip: Trip | undefined;
  trackedLegs: TrackedLeg[];
  getRerouteAction: (legIndex: number) => Action;
  onAlarmPress: (legIndex: number) => void;
}

export function JourneyTimeline({
  journey,
  trip,
  trackedLegs,
  getRerouteAction,
  onAlarmPress,
}: JourneyTimelineProps): ReactNode {
  const openScreen = useOpenScreen();
  const now = useNow();
  const position = findPosition(trackedLegs, now);

  return (
    <Card>
      {trackedLegs.map((trackedLeg, index) => {
        const { leg, status, expectedGapMinutes } = trackedLeg;
        const previousLeg = journey.legs[index - 1];
        const legParams = { leg, legId: trip?.legs[index]?.id ?? null };
        const isMarked = trip && position?.legIndex === index && !status.isCancelled;
        return (
          <Fragment key={getTrainId(leg)}>
            <TransferBand
              from={previousLeg ? getAlightStop(previousLeg) : journey.from}
              to={getBoardStop(leg)}
              waitMinutes={
                expectedGapMinutes === null ? undefined : Math.max(0, expectedGapMinutes)
              }
              walkMinutes={leg.walkMinutes}
              action={position ? getRerouteAction(index) : undefined}
            />
            <LegSection
              trackedLeg={trackedLeg}
              travelDate={getTravelDate(journey)}
              phase={isMarked ? position.phase : undefined}
              onPress={() => openScreen('LegStops', legParams)}
              actions={
                <LegActions
                  {...legParams}
                  status={status}
                  onAlarmPress={() => onAlarmPress(index)}
                />
              }
            />
          </Fragment>
        );
      })}
      <TransferBand
        from={getAlightStop(getLastLeg(journey))}
        to={journey.to}
        walkMinutes={journey.finalWalkMinutes}
      />
    </Card>
  );
}
