import { SORT_ORDERS, type SortOrder } from '@twinrail/planner';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardSegment, Icon, ListRow, Sheet } from '../../components';
import { useLocale } from '../../i18n';

export interface Sorting {
  sortOrder: SortOrder;
  onSort: (sortOrder: SortOrder) => void;
}

export function SortSheet({
  sortOrder,
  onSort,
  onClose,
}: Sorting & { onClose: () => void }): ReactNode {
  const { t } = useLocale();

  function selectOrder(order: SortOrder): void {
    onSort(order);
    onClose();
  }

  return (
    <Sheet title={t('results.sort')} onClose={onClose}>
      <View role="radiogroup">
        {SORT_ORDERS.map((order, index) => (
          <CardSegment key={order} index={index} count={SORT_ORDERS.length}>
            <ListRow
              role="radio"
              aria-checked={order === sortOrder}
              title={t(`results.sortOrder.${order}`)}
              color={order === sortOrder ? 'primary' : 'text'}
              trailing={order === sortOrder && <Icon icon={Check} color="primary" />}
              onPress={() => selectOrder(order)}
            />
          </CardSegment>
        ))}
      </View>
    </Sheet>
  );
}
