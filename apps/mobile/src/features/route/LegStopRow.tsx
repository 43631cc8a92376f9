import type { EpochMs, IsoDate } from '@twinrail/planner';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { DayOffset, Row, Text, TimelineMarker } from '../../components';
import type { Stop } from '../../domain/train';
import { useLocale } from '../../i18n';
import { TYPOGRAPHY } from '../../theme';
import type { StopStatus } from '../delays/delayIndex';
import { ExpectedTime } from '../delays/ExpectedTime';
import { TimelineRow } from './TimelineRow';

/** With less room than this beside it, the fare moves under the name. */
const MIN_NAME_WIDTH = 90;

interface LegStopRowProps {
  stop: Stop;
  scheduledAt: EpochMs;
  travelDate: IsoDate;
  status: StopStatus;
  markerColors: ComponentProps<typeof TimelineMarker>;
  trailing?: ReactNode;
}

export function LegStopRow({
  stop,
  scheduledAt,
  travelDate,
  status,
  markerColors,
  trailing,
}: LegStopRowProps): ReactNode {
  const { language, formatStation } = useLocale();
  const { fontScale } = useWindowDimensions();
  const firstLineHeight = TYPOGRAPHY.name.lineHeight * fontScale;

  return (
    <TimelineRow
      align="flex-start"
      marker={<TimelineMarker {...markerColors} dotOffset={firstLineHeight / 2} />}
      time={
        <>
          <ExpectedTime variant="name" scheduledAt={scheduledAt} status={status} />
          <DayOffset instant={scheduledAt} referenceDate={travelDate} />
        </>
      }
    >
      <Row wrap align="baseline">
        <Text variant="name" style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
          {formatStation(stop)}
          {language === 'en' && (
            <Text variant="secondary" color="textMuted" style={styles.chineseName}>
              {` ${stop.nameZh}`}
            </Text>
          )}
        </Text>
        {trailing}
      </Row>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1 },
  // Android applies the line height of nested text to the whole line.
  chineseName: { lineHeight: TYPOGRAPHY.name.lineHeight },
});
