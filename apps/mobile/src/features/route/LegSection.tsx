import { countMinutesBetween, type IsoDate } from '@twinrail/planner';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Column,
  Icon,
  Row,
  Text,
  TimelineMarker,
  Touchable,
  TrainBadge,
} from '../../components';
import { getAlightStop, getBoardStop, listRiddenStops } from '../../domain/journey';
import { getTerminus } from '../../domain/train';
import { joinDetails, joinSpokenDetails, useLocale } from '../../i18n';
import { SPACING, TRAIN_COLORS } from '../../theme';
import { StatusText } from '../delays/StatusText';
import { describeLeg } from './describeLeg';
import { findTicketRule } from './findTicketRule';
import { LegStopRow } from './LegStopRow';
import { TimelineRow } from './TimelineRow';
import type { JourneyPosition, TrackedLeg } from './trackJourney';

interface LegSectionProps {
  trackedLeg: TrackedLeg;
  travelDate: IsoDate;
  /** Set on the leg that the rider is on or boards next. */
  phase: JourneyPosition['phase'] | undefined;
  actions: ReactNode;
  onPress: () => void;
}

export function LegSection({
  trackedLeg,
  travelDate,
  phase,
  actions,
  onPress,
}: LegSectionProps): ReactNode {
  const locale = useLocale();
  const { t, formatDuration, formatFare, formatName } = locale;
  const { leg, status } = trackedLeg;
  const color = TRAIN_COLORS[leg.trainType.category];
  const line = <TimelineMarker lineAbove={color} lineBelow={color} />;
  const phaseLabel = phase && t(`route.phase.${phase}`);
  const ticketRule = findTicketRule(leg.trainType);
  const ticketRuleLabel = ticketRule && t(`route.ticketRule.${ticketRule}`);

  return (
    <View style={styles.section}>
      <Touchable
        aria-label={joinSpokenDetails(
          describeLeg(locale, trackedLeg, travelDate),
          ticketRuleLabel,
          phaseLabel,
        )}
        accessibilityHint={t('route.showStops')}
        onPress={onPress}
      >
        <LegStopRow
          stop={getBoardStop(leg)}
          scheduledAt={leg.depAt}
          travelDate={travelDate}
          status={status}
          markerColors={{ dot: color, lineBelow: color }}
          trailing={
            <Text variant={leg.fareNtd === null ? 'secondary' : 'label'}>
              {formatFare(leg.fareNtd)}
            </Text>
          }
        />
        <TimelineRow marker={line}>
          <Column gap={6} style={styles.details}>
            <Row wrap>
              <TrainBadge train={leg} showsType />
              <Text variant="secondary" color="textMuted">
                {t('rail.to', { station: formatName(getTerminus(leg)) })}
              </Text>
              {status.platform !== null && (
                <Badge label={t('rail.platform', { platform: status.platform })} />
              )}
              <StatusText status={status} />
              {phaseLabel !== undefined && <Badge tone="success" label={phaseLabel} />}
            </Row>
            <Row gap="xs">
              <Text variant="secondary" color="textMuted">
                {joinDetails(
                  t('route.stopCount', { count: listRiddenStops(leg).length - 1 }),
                  formatDuration(countMinutesBetween(leg.depAt, leg.arrAt)),
                  ticketRuleLabel,
                )}
              </Text>
              <Icon icon={ChevronRight} size={14} />
            </Row>
          </Column>
        </TimelineRow>
      </Touchable>
      <TimelineRow marker={line}>{actions}</TimelineRow>
      {/* The leg's label has already given the arrival. */}
      <View aria-hidden>
        <LegStopRow
          stop={getAlightStop(leg)}
          scheduledAt={leg.arrAt}
          travelDate={travelDate}
          status={status}
          markerColors={{ lineAbove: color, dot: color }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: SPACING.md },
  details: { paddingTop: 6, paddingBottom: SPACING.sm },
});
