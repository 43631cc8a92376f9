/** Schemes that would show insecure or local content, or run script, rather than open an app. */
const BLOCKED_SCHEMES = [
  'http',
  'ftp',
  'file',
  'content',
  'data',
  'blob',
  'javascript',
  'about',
  'intent',
  'android-app',
];
/** Payment pages load these into frames before a bank's check. */
const BLANK_FRAME_URLS = ['about:blank', 'about:srcdoc'];

export type PageRequest =
  { kind: 'page' } | { kind: 'app'; url: string; scheme: string } | { kind: 'blocked' };

/** Android's `intent://pay#Intent;scheme=wallet;end` stands for `wallet://pay`. */
function unwrapIntent(url: string): string {
  return url.replace(/^intent:(.*)#Intent;(?:.*;)?scheme=([^;]+);.*$/i, '$2:$1');
}

export function classifyPageRequest(requestUrl: string): PageRequest {
  if (/^https:\/\//i.test(requestUrl) || BLANK_FRAME_URLS.includes(requestUrl)) {
    return { kind: 'page' };
  }

  const url = unwrapIntent(requestUrl);
  const scheme = /^([a-z][a-z0-9+.-]*):/i.exec(url)?.[1]?.toLowerCase();
  return scheme === undefined || BLOCKED_SCHEMES.includes(scheme)
    ? { kind: 'blocked' }
    : { kind: 'app', url, scheme };
}
