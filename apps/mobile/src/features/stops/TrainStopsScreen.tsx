import type { ReactNode } from 'react';

import type { StackScreenProps } from '../../navigation';
import { TrainStopsView } from './TrainStopsView';

/** The stops of a train on a station's board. */
export function TrainStopsScreen({ route: { params } }: StackScreenProps<'TrainStops'>): ReactNode {
  return <TrainStopsView train={params.train} boardIndex={params.stopIndex} />;
}
