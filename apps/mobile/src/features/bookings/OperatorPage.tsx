import CloudOff from 'lucide-react-native/icons/cloud-off';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  Column,
  EmptyState,
  LoadingState,
  showToast,
  TAB_CONTENT_STYLE,
  useConfirmation,
} from '../../components';
import { useLocale } from '../../i18n';
import { useServices } from '../../services';
import { createStyles } from '../../theme';
import { classifyPageRequest } from './classifyPageRequest';

export const LOAD_TIMEOUT_MS = 20_000;

/** The operator's own site. A retry loads `url` afresh, so it never resubmits a payment. */
export function OperatorPage({ url }: { url: string }): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const { WebPage, openUrl } = useServices();
  const confirm = useConfirmation();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  function openExternally(targetUrl: string): void {
    openUrl(targetUrl).catch(() => showToast('error', t('bookingPage.openFailed')));
  }

  function handleNavigationRequest(requestUrl: string): boolean {
    const request = classifyPageRequest(requestUrl);
    if (request.kind === 'app') {
      void confirm('openApp', request.scheme).then(
        (isConfirmed) => isConfirmed && openExternally(request.url),
      );
    }
    return request.kind === 'page';
  }

  if (status === 'failed') {
    return (
      <ScrollView contentContainerStyle={TAB_CONTENT_STYLE}>
        <EmptyState
          icon={CloudOff}
          title={t('bookingPage.failure.title')}
          message={t('bookingPage.failure.message')}
          action={{ label: t('common.retry'), onPress: () => setStatus('loading') }}
          secondaryAction={{
            icon: ExternalLink,
            label: t('bookingPage.openInBrowser'),
            onPress: () => openExternally(url),
          }}
        />
      </ScrollView>
    );
  }

  return (
    <Column fill>
      <WebPage
        url={url}
        onLoad={() => setStatus((current) => (current === 'loading' ? 'loaded' : current))}
        onError={() => setStatus('failed')}
        onNavigationRequest={handleNavigationRequest}
      />
      {status === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <LoadingState message={t('bookingPage.loading')} />
        </View>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({ cover: { backgroundColor: colors.background } }));
