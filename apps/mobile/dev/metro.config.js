const { getDefaultConfig } = require('expo/metro-config');

// Expo passes only variables with the EXPO_PUBLIC_ prefix to the bundle.
process.env.EXPO_PUBLIC_SALBEI_DEV_PORT = process.env.SALBEI_DEV_PORT ?? '4000';

const config = getDefaultConfig(__dirname);

// The browser build of expo-sqlite imports a .wasm file.
config.resolver.assetExts.push('wasm');

module.exports = config;
