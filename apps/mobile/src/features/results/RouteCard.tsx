import type { IsoDate, Route, Timetable } from '@twinrail/planner';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Card,
  Column,
  IconText,
  Row,
  Text,
  TimeRange,
  Touchable,
  TrainSequence,
} from '../../components';
import { joinDetails, joinSpokenDetails, useLocale } from '../../i18n';
import type { DelayIndex } from '../delays/delayIndex';
import { describeRoute } from './describeRoute';
import { describeRouteStatus } from './describeRouteStatus';
import { DurationBar } from './DurationBar';
import { getRouteStatus } from './getRouteStatus';
import type { RouteTag } from './routeTags';

interface RouteCardProps {
  timetable: Timetable;
  route: Route;
  /** Times on other dates carry a day offset. */
  referenceDate: IsoDate;
  delays: DelayIndex;
  tag?: RouteTag;
  onPress: (route: Route) => void;
}

export const RouteCard = memo(function RouteCard({
  timetable,
  route,
  referenceDate,
  delays,
  tag,
  onPress,
}: RouteCardProps): ReactNode {
  const locale = useLocale();
  const { t, formatDuration, formatFare, formatTransfers, formatWait } = locale;

  const status = getRouteStatus(timetable, delays, route);
  const statusDescription = status && describeRouteStatus(locale, route, status);
  const riskLabel = status?.isConnectionAtRisk && t('route.problem.connectionAtRisk.title');
  const tagLabel = tag && t(`results.tag.${tag}`);
  const hasFare = route.totalFareNtd !== null;

  return (
    <Touchable
      aria-label={joinSpokenDetails(
        describeRoute(locale, route, referenceDate),
        statusDescription?.spokenText,
        riskLabel,
        tagLabel,
      )}
      onPress={() => onPress(route)}
    >
      <Card isPadded>
        <Column gap="sm">
          <Column>
            <Row wrap justify="space-between">
              <TimeRange
                depAt={route.depAt}
                arrAt={route.arrAt}
                referenceDate={referenceDate}
                isCancelled={status?.isCancelled}
              />
              <Text variant="label">{formatDuration(route.totalMinutes)}</Text>
            </Row>
            {statusDescription && (
              <Text variant="secondaryStrong" color="danger">
                {statusDescription.text}
              </Text>
            )}
          </Column>
          <DurationBar legs={route.legs} />
          <TrainSequence trains={route.legs} />
          {riskLabel && (
            <IconText icon={TriangleAlert} color="danger">
              {riskLabel}
            </IconText>
          )}
          <Row wrap justify="flex-end">
            <Row wrap style={styles.details}>
              <Text variant="secondary" color="textMuted">
                {joinDetails(
                  formatTransfers(route.transferCount),
                  route.transferCount > 0 && formatWait(route.waitMinutes),
                )}
              </Text>
              {tagLabel !== undefined && (
                <Badge label={tagLabel} tone={tag === 'last' ? 'danger' : 'success'} />
              )}
            </Row>
            <Text variant={hasFare ? 'name' : 'secondary'} color={hasFare ? 'text' : 'textMuted'}>
              {formatFare(route.totalFareNtd)}
            </Text>
          </Row>
        </Column>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({ details: { flexGrow: 1, flexBasis: 150 } });
