import { Appearance } from 'react-native';
import { deviceAppearance } from './appearance';

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
] as const)('the theme %s sets the native colour scheme %s', (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  deviceAppearance.setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
