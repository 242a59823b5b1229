import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants';

import { playLightHaptic } from '../base/haptics';
import { Icon, type IconName } from '../base/icon';
import { Text } from '../base/text';
import { useTheme } from '../base/theme-provider';
import { Touchable } from '../base/touchable';

// Four labels share the width. As in the system's tab bar, a long press enlarges one on iOS.
const MAX_LABEL_FONT_SCALE = 1.15;

type FilledIconName<Name = IconName> = Name extends `${infer Filled extends IconName}-outline`
  ? Filled
  : never;

/** Builds a `tabBarIcon` option: the filled glyph on the active tab, its outline on the others. */
export function createTabIcon(name: FilledIconName): (props: { focused: boolean }) => ReactElement {
  return function TabIcon({ focused }) {
    return (
      <Icon
        name={focused ? name : `${name}-outline`}
        size={22}
        color={focused ? 'text' : 'muted'}
      />
    );
  };
}

/** The docked `tabBar` of expo-router's Tabs; reads each screen's `title` and `tabBarIcon`. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const barStyle = {
    paddingBottom: Math.max(insets.bottom, spacing.sm),
    backgroundColor: colors.background,
    borderColor: colors.border,
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const title = options?.title ?? route.name;
        const focused = index === state.index;
        const color = focused ? 'text' : 'muted';

        function selectTab(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (focused || event.defaultPrevented) return;
          playLightHaptic();
          navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={focused}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={selectTab}
            style={styles.tab}
          >
            {options?.tabBarIcon?.({ focused, color: colors[color], size: 22 })}
            <Text
              variant="tab"
              color={color}
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: sizes.border },
  tab: { flex: 1, minHeight: 49, alignItems: 'center', justifyContent: 'flex-end', gap: 3 },
});
