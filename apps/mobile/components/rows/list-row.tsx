import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '../base/icon';
import { useTheme } from '../base/theme-provider';
import { Touchable } from '../base/touchable';
import { RowContent, type RowContentProps } from './row-content';

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Defaults to the row's texts. */
  accessibilityLabel?: string;
}

/** A row of a `RowGroup`; with `onPress` it is a button, with a chevron if its end is empty. */
export function ListRow({
  onPress,
  busy = false,
  disabled = false,
  accessibilityLabel,
  trailing,
  ...content
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const { title, subtitle, value, status } = content;
  const label =
    accessibilityLabel ?? [title, subtitle, value, status?.label].filter(Boolean).join(', ');
  const chevron = onPress && !value && !status && (
    <Icon name="chevron-forward" size={16} color="muted" />
  );
  const row = (
    <RowContent
      {...content}
      trailing={busy ? <ActivityIndicator color={colors.muted} /> : (trailing ?? chevron)}
    />
  );

  if (onPress) {
    return (
      <Touchable
        aria-label={label}
        aria-busy={busy}
        disabled={disabled || busy}
        dimmed={disabled}
        onPress={() => onPress()}
      >
        {row}
      </Touchable>
    );
  }
  // Grouping the row would hide a trailing control from screen readers.
  return trailing ? (
    row
  ) : (
    <View accessible aria-label={label}>
      {row}
    </View>
  );
}
