import { Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { act, fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';
import { Dimensions, RefreshControl, ScrollView } from 'react-native';

import { Text } from '../base/text';
import { FormScreen } from './form-screen';
import { Screen } from './screen';
import { StackHeader } from './stack-header';
import { createTabIcon, TabBar } from './tab-bar';

function TabsLayout() {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={{ title: 'Home', tabBarIcon: createTabIcon('home') }} />
      <Tabs.Screen name="bonus" options={{ title: 'Bonus', tabBarIcon: createTabIcon('gift') }} />
    </Tabs>
  );
}

test('a pressed tab becomes the selected one', () => {
  renderRouter({ _layout: TabsLayout, index: () => null, bonus: () => null });

  fireEvent.press(screen.getByRole('tab', { name: 'Bonus' }));

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Bonus');
});

test('back leads to the root route from a screen that a link opened', () => {
  renderRouter(
    { _layout: () => <Stack />, index: () => <Text>Root</Text>, detail: () => <StackHeader /> },
    { initialUrl: '/detail' },
  );

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByText('Root')).toBeOnTheScreen();
});

test('the refresh indicator stops when the refresh fails', async () => {
  renderRouter({
    index: () => <Screen onRefresh={() => Promise.reject(new Error('Network Error'))} />,
  });
  const getRefreshProps = () => screen.UNSAFE_getByType(RefreshControl).props;

  act(() => getRefreshProps().onRefresh());
  expect(getRefreshProps().refreshing).toBe(true);
  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(getRefreshProps().refreshing).toBe(false);
});

test.each([
  { fontScale: 1, isScrolling: false },
  { fontScale: 2, isScrolling: true },
])(
  "at font scale $fontScale, a form's footer scrolls: $isScrolling",
  ({ fontScale, isScrolling }) => {
    Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });

    renderRouter({ index: () => <FormScreen footer={<Text>Save</Text>} /> });

    const scrollingTexts = within(screen.UNSAFE_getByType(ScrollView)).queryAllByText('Save');
    expect(scrollingTexts.includes(screen.getByText('Save'))).toBe(isScrolling);
  },
);
