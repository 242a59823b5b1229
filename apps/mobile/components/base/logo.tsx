import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Text } from './text';
import { useTheme } from './theme-provider';

const APP_NAME = 'Salbei';

interface LogoProps {
  size?: number;
  showName?: boolean;
}

/** The sage leaf with its check mark, optionally followed by the app's name. */
export function Logo({ size = 36, showName = false }: LogoProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={APP_NAME} style={styles.logo}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path
          d="M6 56V34C6 18.5 18.5 6 34 6h22a2 2 0 0 1 2 2v22c0 15.5-12.5 28-28 28H8a2 2 0 0 1-2-2z"
          fill={colors.primary}
        />
        <Path
          d="M20.5 34l8 8L45 22.5"
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {showName && <Text variant="sheetTitle">{APP_NAME}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
