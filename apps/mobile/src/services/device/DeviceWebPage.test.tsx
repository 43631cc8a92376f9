import { render, screen } from '@testing-library/react-native';

import { DeviceWebPage } from './DeviceWebPage';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const PAGE_URL = 'https://booking.example/';

function renderWebView(props = {}) {
  render(<DeviceWebPage url={PAGE_URL} {...props} />);
  return screen.root.props;
}

describe('DeviceWebPage', () => {
  it('loads the page in one window and opens no scheme by itself', () => {
    expect(renderWebView()).toMatchObject({
      source: { uri: PAGE_URL },
      originWhitelist: ['*'],
      setSupportMultipleWindows: false,
    });
  });

  it('injects no script and receives no message', () => {
    const propNames = Object.keys(renderWebView());

    expect(propNames.filter((name) => /inject|message/i.test(name))).toEqual([]);
  });

  it('lets onNavigationRequest decide each navigation', () => {
    const webView = renderWebView({ onNavigationRequest: (url) => url === PAGE_URL });

    expect(webView.onShouldStartLoadWithRequest({ url: PAGE_URL })).toBe(true);
    expect(webView.onShouldStartLoadWithRequest({ url: 'wallet://pay' })).toBe(false);
  });

  it.each(['onError', 'onHttpError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
    'reports %s as a failure',
    (eventName) => {
      const onError = jest.fn();

      renderWebView({ onError })[eventName]({ nativeEvent: {} });

      expect(onError).toHaveBeenCalledTimes(1);
    },
  );
});
