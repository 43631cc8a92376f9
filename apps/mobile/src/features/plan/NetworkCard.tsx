import type { Timetable } from '@twinrail/planner';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Pin from 'lucide-react-native/icons/pin';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, IconText, Text } from '../../components';
import { useLocale } from '../../i18n';
import { listLinePaths } from '../map/listLinePaths';
import { MapCard } from '../map/MapCard';
import { TaiwanMap } from '../map/TaiwanMap';
import { usePlanStore } from './planStore';

/** Introduces the app until the rider pins a route, and marks the form's stations on the network. */
export const NetworkCard = memo(function NetworkCard({
  timetable,
}: {
  timetable: Timetable;
}): ReactNode {
  const { t } = useLocale();
  const chosenIds = Object.values(usePlanStore()).map((station) => station?.id);
  const { stations } = timetable.snapshot;

  return (
    <MapCard
      map={
        <TaiwanMap
          label={t('plan.network.map')}
          focus={stations}
          lines={listLinePaths(timetable)
            .reverse()
            .map(({ operator, path }) => ({
              path,
              color: operator === 'HSR' ? 'highSpeed' : 'primary',
              width: 1.3,
            }))}
          markers={stations.filter(({ id }) => chosenIds.includes(id))}
        />
      }
    >
      <Column gap="md" justify="center" style={styles.content}>
        <Text variant="name">{t('plan.network.title', { stationCount: stations.length })}</Text>
        <IconText icon={CloudOff}>{t('plan.network.offline')}</IconText>
        <IconText icon={Pin}>{t('plan.pinned.hint')}</IconText>
      </Column>
    </MapCard>
  );
});

const styles = StyleSheet.create({ content: { minHeight: 164 } });
