import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { CardSegment, Column, Notice, SectionTitle } from '../../components';
import { useLocale } from '../../i18n';
import { sortByLastUse } from '../history/historyEntry';
import { useHistoryStore } from '../history/historyStore';
import { PinnedRouteRow } from './PinnedRouteRow';
import { useNextRoutes } from './useNextRoutes';

export function PinnedRoutes(): ReactNode {
  const { t } = useLocale();
  const isLoaded = useHistoryStore((state) => state.status === 'ready');
  const entries = useHistoryStore(
    useShallow(({ records }) => sortByLastUse(records.filter((entry) => entry.pinned))),
  );
  const nextRoutes = useNextRoutes(entries);
  if (!isLoaded) return null;

  return (
    <Column gap="sm">
      <SectionTitle>{t('plan.pinned.title')}</SectionTitle>
      {entries.length === 0 && <Notice icon={Pin} message={t('plan.pinned.hint')} />}
      <View>
        {entries.map((entry, index) => (
          <CardSegment key={entry.id} index={index} count={entries.length}>
            <PinnedRouteRow entry={entry} nextRoute={nextRoutes[entry.id]} />
          </CardSegment>
        ))}
      </View>
    </Column>
  );
}
