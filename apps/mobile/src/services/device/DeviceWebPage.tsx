import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

import type { WebPageProps } from '../services';

/** Admits every scheme, so that `onNavigationRequest` decides; others would open unasked. */
const ORIGIN_WHITELIST = ['*'];

/** Both platforms report errors of the main frame only, so a failed image or frame keeps the page. */
export function DeviceWebPage({
  url,
  onLoad,
  onError,
  onNavigationRequest,
}: WebPageProps): ReactNode {
  return (
    <WebView
      source={{ uri: url }}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={(request) => onNavigationRequest(request.url)}
      setSupportMultipleWindows={false}
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
