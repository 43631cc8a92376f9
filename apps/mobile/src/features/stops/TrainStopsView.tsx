import { getElement } from '@twinrail/planner';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Bike from 'lucide-react-native/icons/bike';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';

import {
  Badge,
  Column,
  Row,
  StackHeader,
  useStackContentStyle,
  type HeaderAction,
} from '../../components';
import { getTerminus, type TrainDetails } from '../../domain/train';
import { joinDetails, useLocale } from '../../i18n';
import { getStopStatus } from '../delays/delayIndex';
import { StatusText } from '../delays/StatusText';
import { useDelays } from '../delays/useDelays';
import { findTicketRule } from '../route/findTicketRule';
import { StopTable, type StopRange } from './StopTable';

interface TrainStopsViewProps extends StopRange {
  train: TrainDetails;
  headerActions?: HeaderAction[];
}

export function TrainStopsView({ train, headerActions, ...range }: TrainStopsViewProps): ReactNode {
  const { t, formatDate, formatName, formatTrainWithType } = useLocale();
  const origin = getElement(train.stops, 0);
  const terminus = getTerminus(train);
  const { delays } = useDelays([{ depAt: origin.depAt ?? 0, arrAt: terminus.arrAt ?? 0 }]);
  const ticketRule = findTicketRule(train.trainType);

  return (
    <Column fill gap="sm" style={useStackContentStyle()}>
      <StackHeader
        title={formatTrainWithType(train)}
        subtitle={joinDetails(
          `${formatName(origin)} → ${formatName(terminus)}`,
          formatDate(train.serviceDate),
        )}
        actions={headerActions}
      />
      <Row wrap>
        <StatusText
          status={getStopStatus(delays, train, getElement(train.stops, range.boardIndex).id)}
        />
        {ticketRule && <Badge icon={Ticket} label={t(`stops.ticketRule.${ticketRule}`)} />}
        {train.hasWheelchairSeats && <Badge icon={Accessibility} label={t('stops.wheelchair')} />}
        {train.allowsBicycles && <Badge icon={Bike} label={t('stops.bicycles')} />}
      </Row>
      <StopTable train={train} delays={delays} {...range} />
    </Column>
  );
}
