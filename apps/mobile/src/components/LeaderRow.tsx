import type { ReactNode } from 'react';

import { DashedLine } from './DashedLine';
import { Row } from './Stack';
import { Text } from './Text';

interface LeaderRowProps {
  label: string;
  value: string;
  spokenValue?: string;
}

/** A label and its value joined by a dotted leader, as in a printed timetable. */
export function LeaderRow({ label, value, spokenValue = value }: LeaderRowProps): ReactNode {
  return (
    <Row wrap accessible role="group" aria-label={`${label}: ${spokenValue}`}>
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
      <DashedLine />
      <Text variant="secondaryStrong">{value}</Text>
    </Row>
  );
}
