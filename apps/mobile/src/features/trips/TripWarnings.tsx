import type { ReactNode } from 'react';

import { Badge } from '../../components';
import type { TripWarning } from './listTripWarnings';

export function TripWarnings({ warnings }: { warnings: readonly TripWarning[] }): ReactNode {
  return warnings.map(({ text, tone }) => <Badge key={text} tone={tone} label={text} />);
}
