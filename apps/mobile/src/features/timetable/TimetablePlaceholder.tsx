import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState, LoadingState, Text } from '../../components';
import { useLocale } from '../../i18n';
import { useServices } from '../../services';
import { createStyles, RADIUS, SPACING } from '../../theme';
import { refreshTimetable, useTimetableStore } from './timetableStore';

/** Stands where content needs a timetable: while it is read, downloaded, or cannot be had. */
export function TimetablePlaceholder(): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const services = useServices();
  const { isCacheRead, refreshProgress, refreshFailure } = useTimetableStore();

  if (!isCacheRead) return <LoadingState message={t('common.loading')} />;

  if (refreshProgress === null && refreshFailure) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('timetable.connectOnce')}
        message={t(`timetable.failure.${refreshFailure}`)}
        action={{ label: t('common.retry'), onPress: () => void refreshTimetable(services) }}
      />
    );
  }

  const percent = Math.round((refreshProgress ?? 0) * 100);
  return (
    <EmptyState
      icon={CloudDownload}
      title={t('timetable.downloading')}
      message={t('timetable.downloadingHint')}
    >
      <View
        accessible
        role="progressbar"
        aria-label={t('timetable.downloading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.progress, { width: `${percent}%` }]} />
      </View>
      <Text variant="secondaryStrong" color="textMuted">{`${percent}%`}</Text>
    </EmptyState>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    width: 220,
    marginTop: SPACING.lg,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  progress: { height: 6, borderRadius: RADIUS.full, backgroundColor: colors.primary },
}));
