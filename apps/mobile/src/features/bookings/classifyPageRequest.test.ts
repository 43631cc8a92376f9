import { classifyPageRequest } from './classifyPageRequest';

describe('classifyPageRequest', () => {
  it.each(['https://bank.example/3ds', 'HTTPS://bank.example', 'about:blank', 'about:srcdoc'])(
    'loads %s in the page',
    (url) => {
      expect(classifyPageRequest(url)).toEqual({ kind: 'page' });
    },
  );

  it.each([
    'wallet://pay?id=1',
    'intent://pay?id=1#Intent;scheme=wallet;package=com.example.wallet;end',
    'intent://pay?id=1#Intent;package=com.example.wallet;scheme=wallet;end',
  ])('offers %s to another app', (url) => {
    expect(classifyPageRequest(url)).toEqual({
      kind: 'app',
      scheme: 'wallet',
      url: 'wallet://pay?id=1',
    });
  });

  it.each([
    'http://bank.example',
    'HTTP://bank.example',
    'file:///ticket.html',
    'javascript:void(0)',
    'data:text/html,ticket',
    'intent://pay#Intent;package=com.example.wallet;end',
    'intent://bank.example#Intent;scheme=http;end',
    'bank.example',
    '',
  ])('blocks %j', (url) => {
    expect(classifyPageRequest(url)).toEqual({ kind: 'blocked' });
  });
});
