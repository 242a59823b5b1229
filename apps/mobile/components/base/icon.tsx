import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { TextColor } from '@/constants';

import { useTheme } from './theme-provider';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** A decorative Ionicons glyph, hidden from screen readers. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
