import type { EpochMs, IsoDate } from '@twinrail/planner';
import type { ComponentProps, ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { Badge, DayOffset, Row, Text, TimelineMarker } from '../../components';
import type { Stop } from '../../domain/train';
import { joinSpokenDetails, useLocale } from '../../i18n';
import { createStyles } from '../../theme';
import type { StopStatus } from '../delays/delayIndex';
import { describeStatus } from '../delays/describeStatus';
import { ExpectedTime } from '../delays/ExpectedTime';
import { StopColumns } from './StopColumns';

export type StopMark = 'board' | 'alight' | 'station';

interface StopRowProps {
  stop: Stop;
  serviceDate: IsoDate;
  status: StopStatus;
  mark: StopMark | undefined;
  isRidden: boolean;
  markerColors: ComponentProps<typeof TimelineMarker>;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function StopRow({
  stop,
  serviceDate,
  status,
  mark,
  isRidden,
  markerColors,
  onLayout,
}: StopRowProps): ReactNode {
  const locale = useLocale();
  const { t, language, formatName, formatSpokenTime } = locale;
  const styles = useStyles();
  const textProps = {
    variant: mark ? 'label' : 'body',
    color: isRidden ? 'text' : 'textMuted',
  } as const;
  const markLabel = mark && t(`stops.mark.${mark}`);
  const platformLabel =
    status.platform !== null && t('rail.platform', { platform: status.platform });

  function renderTime(scheduledAt: EpochMs | null, placeholder: string): ReactNode {
    return scheduledAt === null ? (
      <Text variant="secondary" color="textMuted">
        {placeholder}
      </Text>
    ) : (
      <>
        <ExpectedTime {...textProps} scheduledAt={scheduledAt} status={status} />
        <DayOffset instant={scheduledAt} referenceDate={serviceDate} />
      </>
    );
  }

  return (
    <StopColumns
      accessible
      role="listitem"
      aria-label={joinSpokenDetails(
        formatName(stop),
        markLabel,
        stop.arrAt !== null &&
          t('rail.spoken.arrives', { time: formatSpokenTime(stop.arrAt, serviceDate) }),
        stop.depAt !== null &&
          t('rail.spoken.departs', { time: formatSpokenTime(stop.depAt, serviceDate) }),
        describeStatus(locale, status)?.spokenText,
        platformLabel,
      )}
      onLayout={onLayout}
      style={[styles.row, mark && styles.marked]}
      marker={<TimelineMarker {...markerColors} />}
      arrival={renderTime(stop.arrAt, t('stops.origin'))}
      departure={renderTime(stop.depAt, t('stops.terminus'))}
    >
      <Row wrap>
        <Text {...textProps} variant={mark ? 'name' : 'body'}>
          {formatName(stop)}
        </Text>
        {language === 'en' && (
          <Text variant="secondary" color="textMuted">
            {stop.nameZh}
          </Text>
        )}
        {markLabel !== undefined && <Badge tone="primary" label={markLabel} />}
        {platformLabel !== false && <Badge label={platformLabel} />}
        {status.isCancelled && <Badge tone="danger" label={t('delays.cancelled')} />}
      </Row>
    </StopColumns>
  );
}

const useStyles = createStyles((colors) => ({
  row: { minHeight: 46 },
  marked: { minHeight: 54, backgroundColor: colors.primaryMuted },
}));
