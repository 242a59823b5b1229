import type { ViewStyle } from 'react-native';

import { radii, sizes } from '@/constants';

import { useTheme } from '../base/theme-provider';
import { selectFieldMessage, type FieldMessages } from './field-message';

/** The outlined box of a field, coloured by its focus, warning or error. */
export function useFieldBoxStyle(messages: FieldMessages = {}, isFocused = false): ViewStyle {
  const { colors } = useTheme();
  const { tone } = selectFieldMessage(messages);
  const neutralBorderColor = isFocused ? colors.muted : colors.border;
  return {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: tone ? colors.graphic[tone] : neutralBorderColor,
    backgroundColor: tone === 'warning' ? colors.tint.warning : colors.surface,
  };
}
