import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { playLightHaptic } from '../base/haptics';
import { useTheme } from '../base/theme-provider';
import { Touchable } from '../base/touchable';
import { RowContent, type RowContentProps } from './row-content';

export interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A row of a `RowGroup` with the native switch; the whole row is the control. */
export function SwitchRow({ value, onChange, disabled, ...content }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();

  function toggleValue(): void {
    playLightHaptic();
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      aria-checked={value}
      accessibilityHint={content.subtitle}
      disabled={disabled}
      onPress={toggleValue}
    >
      <RowContent
        {...content}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={value}
              trackColor={{ false: colors.switchTrack, true: colors.primary }}
              thumbColor={colors.switchThumb}
              ios_backgroundColor={colors.switchTrack}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
