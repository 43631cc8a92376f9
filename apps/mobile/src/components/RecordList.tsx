import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View, type SectionListRenderItem } from 'react-native';

import { useLocale } from '../i18n';
import type { RecordStoreState } from '../storage';
import { SPACING } from '../theme';
import { EmptyState, LoadingState } from './EmptyState';
import { Notice } from './Notice';
import { TAB_CONTENT_STYLE } from './contentStyles';
import { SectionTitle } from './SectionTitle';

export interface RecordSection<Item> {
  key: string;
  title?: string;
  data: readonly Item[];
}

interface RecordListProps<Item> {
  storeState: Pick<RecordStoreState<unknown>, 'status' | 'unreadableCount'>;
  onReload: () => Promise<void>;
  sections: RecordSection<Item>[];
  renderItem: SectionListRenderItem<Item, RecordSection<Item>>;
  emptyState: ReactElement;
}

/** A virtualised list of stored records, with its loading, failed and partly unreadable states. */
export function RecordList<Item extends { id: string }>({
  storeState: { status, unreadableCount },
  onReload,
  sections,
  renderItem,
  emptyState,
}: RecordListProps<Item>): ReactNode {
  const { t } = useLocale();
  const placeholders = {
    ready: emptyState,
    loading: <LoadingState message={t('common.loading')} />,
    failed: (
      <EmptyState
        icon={TriangleAlert}
        title={t('common.readFailed.title')}
        message={t('common.readFailed.message')}
        action={{ label: t('common.retry'), onPress: () => void onReload() }}
      />
    ),
  };

  return (
    <SectionList
      sections={sections.filter((section) => section.data.length > 0)}
      renderItem={renderItem}
      renderSectionHeader={({ section: { title } }) =>
        title === undefined ? null : (
          <View style={styles.header}>
            <SectionTitle>{title}</SectionTitle>
          </View>
        )
      }
      ListHeaderComponent={
        unreadableCount === 0 ? null : (
          <View style={styles.header}>
            <Notice
              icon={TriangleAlert}
              message={t('common.unreadableRecords', { count: unreadableCount })}
            />
          </View>
        )
      }
      ListEmptyComponent={placeholders[status]}
      stickySectionHeadersEnabled={false}
      windowSize={7}
      contentContainerStyle={TAB_CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.sm } });
