import { partition } from 'es-toolkit/array/partition';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';

import {
  Button,
  CardSegment,
  EmptyState,
  RecordList,
  reportWrite,
  TabScreen,
  useConfirmation,
} from '../../components';
import { useLocale } from '../../i18n';
import { usePlanAction } from '../../navigation';
import { sortByLastUse } from './historyEntry';
import { HistoryRow } from './HistoryRow';
import { deleteHistoryEntries, loadHistory, useHistoryStore } from './historyStore';

export function HistoryScreen(): ReactNode {
  const { t } = useLocale();
  const planAction = usePlanAction();
  const confirm = useConfirmation();
  const storeState = useHistoryStore();
  const { records: entries } = storeState;
  const [pinnedEntries, recentEntries] = partition(sortByLastUse(entries), (entry) => entry.pinned);

  async function clearHistory(): Promise<void> {
    if (await confirm('clearHistory')) await reportWrite(deleteHistoryEntries(entries));
  }

  return (
    <TabScreen
      title={t('tabs.History')}
      action={
        entries.length > 0 && (
          <Button
            variant="plain"
            size="compact"
            label={t('history.clearAll')}
            onPress={() => void clearHistory()}
          />
        )
      }
    >
      <RecordList
        storeState={storeState}
        onReload={loadHistory}
        sections={[
          { key: 'pinned', title: t('history.pinned'), data: pinnedEntries },
          { key: 'recent', title: t('history.recent'), data: recentEntries },
        ]}
        renderItem={({ item, index, section }) => (
          <CardSegment index={index} count={section.data.length}>
            <HistoryRow entry={item} />
          </CardSegment>
        )}
        emptyState={
          <EmptyState
            icon={History}
            title={t('history.empty.title')}
            message={t('history.empty.message')}
            action={planAction}
          />
        }
      />
    </TabScreen>
  );
}
