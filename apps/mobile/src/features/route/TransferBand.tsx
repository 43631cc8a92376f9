import Clock from 'lucide-react-native/icons/clock';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Icon, Row, Text, TIMELINE_MARKER_WIDTH, type Action } from '../../components';
import type { StationSummary } from '../../domain/station';
import { useLocale } from '../../i18n';
import { createStyles, SPACING } from '../../theme';
import { TimelineRow } from './TimelineRow';

interface TransferBandProps {
  from: StationSummary;
  to: StationSummary;
  /** Undefined before the first train and after the last. */
  waitMinutes?: number;
  walkMinutes: number | null;
  action?: Action;
}

/** The time off a train: a wait, a walk, or both. */
export function TransferBand({
  from,
  to,
  waitMinutes,
  walkMinutes,
  action,
}: TransferBandProps): ReactNode {
  const { t, formatWait, formatEndpoints, formatSpokenDuration, formatStation } = useLocale();
  const styles = useStyles();
  if (waitMinutes === undefined && walkMinutes === null) return null;

  return (
    <View style={styles.band}>
      <TimelineRow
        marker={
          <Icon icon={walkMinutes === null ? Clock : Footprints} size={TIMELINE_MARKER_WIDTH} />
        }
      >
        {waitMinutes !== undefined && (
          <Row wrap justify="space-between">
            <Text
              variant="label"
              aria-label={t('rail.wait', { duration: formatSpokenDuration(waitMinutes) })}
            >
              {formatWait(waitMinutes)}
            </Text>
            {action && <Button variant="link" size="compact" {...action} style={styles.action} />}
          </Row>
        )}
        {walkMinutes !== null && (
          <Text
            variant="secondary"
            color="textMuted"
            aria-label={t('route.spoken.walk', {
              duration: formatSpokenDuration(walkMinutes),
              from: formatStation(from),
              to: formatStation(to),
            })}
          >
            {t('route.walk', {
              minutes: walkMinutes,
              stations: formatEndpoints(from, to),
            })}
          </Text>
        )}
      </TimelineRow>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  band: { paddingVertical: 10, backgroundColor: colors.surfaceMuted },
  action: { marginVertical: -SPACING.sm },
}));
