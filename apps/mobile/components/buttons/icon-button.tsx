import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes } from '@/constants';

import { Icon } from '../base/icon';
import { useTheme } from '../base/theme-provider';
import { Touchable } from '../base/touchable';
import type { Action } from './button';

export interface IconButtonProps extends Required<Action> {
  variant?: 'filled' | 'plain';
  disabled?: boolean;
}

/** A round 44-point button whose `label` is only spoken. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  disabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const isFilled = variant === 'filled';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, isFilled && { backgroundColor: colors.control }]}
    >
      <Icon name={icon} color={isFilled ? 'text' : 'muted'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
