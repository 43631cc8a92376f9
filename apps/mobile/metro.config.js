const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, plus the debug ID that pairs a bundle with its source map.
const config = getSentryExpoConfig(__dirname);

// A release bundle inlines these variables, and Metro's cache key does not cover them.
config.cacheVersion = [process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_SENTRY_DSN].join();

module.exports = config;
