import { parseBuildSettings } from './parseBuildSettings';

const REQUIRED_SETTINGS = { EXPO_PUBLIC_API_URL: 'https://api.example.com' };

describe('parseBuildSettings', () => {
  it('needs only an HTTPS API URL', () => {
    expect(parseBuildSettings(REQUIRED_SETTINGS)).toEqual({
      ...REQUIRED_SETTINGS,
      BUILD_NUMBER: 1,
    });
  });

  it('rejects a missing API URL', () => {
    expect(() => parseBuildSettings({})).toThrow(
      'EXPO_PUBLIC_API_URL must be an HTTPS URL, but is not set.',
    );
  });

  it.each(['', 'api.example.com', 'http://api.example.com', 'https://'])(
    'rejects the API URL "%s"',
    (url) => {
      expect(() => parseBuildSettings({ EXPO_PUBLIC_API_URL: url })).toThrow(
        `EXPO_PUBLIC_API_URL must be an HTTPS URL, but is "${url}".`,
      );
    },
  );

  it.each(['', 'https://key@sentry.example.com/1'])('accepts the DSN "%s"', (dsn) => {
    const settings = parseBuildSettings({ ...REQUIRED_SETTINGS, EXPO_PUBLIC_SENTRY_DSN: dsn });

    expect(settings.EXPO_PUBLIC_SENTRY_DSN).toBe(dsn);
  });

  it('rejects a DSN that is not a URL', () => {
    expect(() =>
      parseBuildSettings({ ...REQUIRED_SETTINGS, EXPO_PUBLIC_SENTRY_DSN: 'key' }),
    ).toThrow('EXPO_PUBLIC_SENTRY_DSN must be an HTTPS URL, but is "key".');
  });

  it.each(['0', '1.5', 'next'])('rejects the build number "%s"', (buildNumber) => {
    expect(() => parseBuildSettings({ ...REQUIRED_SETTINGS, BUILD_NUMBER: buildNumber })).toThrow(
      `BUILD_NUMBER must be a positive integer, but is "${buildNumber}".`,
    );
  });
});
