import { toTaiwanTime, type Station, type Timetable } from '@twinrail/planner';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, showToast, Text, Touchable, TrainBadge } from '../../components';
import { joinDetails, joinSpokenDetails, useLocale } from '../../i18n';
import { useOpenScreen } from '../../navigation';
import { SPACING } from '../../theme';
import { describeStatus } from '../delays/describeStatus';
import { StatusText } from '../delays/StatusText';
import { findRowStop, type BoardRow } from './boardRows';

interface ArrivalRowProps {
  timetable: Timetable;
  station: Station;
  row: BoardRow;
}

export const ArrivalRow = memo(function ArrivalRow({
  timetable,
  station,
  row,
}: ArrivalRowProps): ReactNode {
  const locale = useLocale();
  const { t, language, formatName, formatTrainWithType } = locale;
  const openScreen = useOpenScreen();

  const time = toTaiwanTime(row.scheduledAt);
  const terminus = timetable.stationsById.get(row.terminusId);
  const destination =
    terminus === station
      ? t('live.endsHere')
      : terminus && t('rail.to', { station: formatName(terminus) });
  const platform = row.platform !== null && t('rail.platform', { platform: row.platform });

  function openStops(): void {
    const stop = findRowStop(timetable, station, row);
    if (stop) openScreen('TrainStops', stop);
    else showToast('error', t('live.trainNotCached'));
  }

  return (
    <Touchable
      aria-label={joinSpokenDetails(
        time,
        formatTrainWithType(row),
        destination,
        describeStatus(locale, row)?.spokenText,
        platform,
      )}
      onPress={openStops}
      style={styles.row}
    >
      <Row wrap gap="xs" justify="space-between">
        <Text
          variant="heading"
          color={row.isCancelled ? 'textMuted' : 'text'}
          isStruckOut={row.isCancelled}
        >
          {time}
        </Text>
        <StatusText status={row} />
      </Row>
      {/* English names rarely fit beside the badge, and even rows are easier to scan. */}
      <Row wrap gap="xs" justify="space-between">
        <TrainBadge train={row} showsType isMuted={row.isCancelled} />
        <Text variant="secondary" style={language === 'en' && styles.ownLine}>
          {joinDetails(destination, platform)}
        </Text>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, padding: 10 },
  ownLine: { width: '100%' },
});
