import { useEffect, type ReactNode } from 'react';

import { Badge, Card, ListRow } from '../../src/components';
import { useLocale } from '../../src/i18n';
import type { AdSlotProps } from '../../src/services';
import { useSwitches } from '../switches';

const BANNERS = {
  en: { label: 'Ad', title: 'Lunch boxes on the platform', subtitle: 'Sample advertisement' },
  'zh-Hant': { label: '廣告', title: '月臺便當，熱騰騰上車', subtitle: '範例廣告' },
};

export function FakeAdSlot({ onError }: AdSlotProps): ReactNode {
  const { label, ...text } = BANNERS[useLocale().language];
  const hasFailed = useSwitches(({ ads, api }) => ads === 'error' || api === 'offline');

  useEffect(() => {
    if (hasFailed) onError();
  }, [hasFailed, onError]);

  return (
    <Card>
      <ListRow leading={<Badge label={label} />} {...text} />
    </Card>
  );
}
