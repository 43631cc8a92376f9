import Globe from 'lucide-react-native/icons/globe';
import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Button, EmptyState, TAB_CONTENT_STYLE } from '../../src/components';
import { useLocale } from '../../src/i18n';
import type { WebPageProps } from '../../src/services';
import { useSwitches } from '../switches';

const PAYMENT_APP_URL = 'samplepay://checkout';

const TEXTS = {
  en: { title: 'On a phone, the operator’s page opens here', action: 'Pay with another app' },
  'zh-Hant': { title: '在手機上，這裡會開啟官方訂票網頁', action: '用其他 App 付款' },
};

export function FakeWebPage({
  url,
  onLoad,
  onError,
  onNavigationRequest,
}: WebPageProps): ReactNode {
  const { title, action } = TEXTS[useLocale().language];
  const outcome = useSwitches(({ bookingPage, api }) =>
    api === 'offline' ? 'error' : bookingPage,
  );

  useEffect(() => {
    if (outcome === 'ok') onLoad();
    if (outcome === 'error') onError();
  }, [outcome, onLoad, onError]);

  return (
    <ScrollView contentContainerStyle={TAB_CONTENT_STYLE}>
      <EmptyState icon={Globe} title={title} message={url}>
        <Button
          variant="plain"
          label={action}
          onPress={() => onNavigationRequest(PAYMENT_APP_URL)}
        />
      </EmptyState>
    </ScrollView>
  );
}
