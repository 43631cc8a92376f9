import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactNode } from 'react';

import type { TrainLabel } from '../i18n';
import { TrainBadge } from './Badge';
import { Icon } from './Icon';
import { Row } from './Stack';

interface TrainSequenceProps {
  trains: readonly TrainLabel[];
  isMuted?: boolean;
}

export function TrainSequence({ trains, isMuted }: TrainSequenceProps): ReactNode {
  return (
    <Row wrap gap={1}>
      {trains.map((train, index) => (
        <Fragment key={index}>
          {index > 0 && <Icon icon={ChevronRight} size={12} />}
          <TrainBadge train={train} isMuted={isMuted} />
        </Fragment>
      ))}
    </Row>
  );
}
