const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// This directory is not a workspace, so Metro does not find the sources and packages by itself.
config.watchFolders = ['..', '../../../packages', '../../../node_modules'].map((directory) =>
  path.resolve(__dirname, directory),
);

// An export inlines this variable, and Metro's cache key does not cover it.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? config.cacheVersion;

module.exports = config;
