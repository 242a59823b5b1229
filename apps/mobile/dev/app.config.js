const appJson = require('../app.json');

// The file paths in app.json are relative to the parent directory.
const config = JSON.parse(JSON.stringify(appJson.expo), (_key, value) =>
  typeof value === 'string' ? value.replace(/^\.\//, '../') : value,
);

module.exports = {
  ...config,
  name: 'Salbei Dev',
  platforms: [...config.platforms, 'web'],
  ios: {
    ...config.ios,
    bundleIdentifier: `${config.ios.bundleIdentifier}.dev`,
  },
  android: { ...config.android, package: `${config.android.package}.dev` },
  plugins: [
    ...config.plugins,
    // Google sign-in has a stand-in here, but the iOS build needs the pods that this plugin adds.
    ['react-native-nitro-google-signin', { iosUrlScheme: 'com.googleusercontent.apps.dev' }],
  ],
  web: { favicon: '../assets/splash-icon.png' },
  // This project has no app directory, so it would generate an empty list of routes.
  experiments: { typedRoutes: false },
};
