import '@expo/metro-runtime';
import { Platform } from 'react-native';

// require() evaluates only one of the two, and some native modules throw on import in a browser.
if (Platform.OS === 'web') {
  require('./browser-entry');
} else {
  require('./phone-entry');
}
