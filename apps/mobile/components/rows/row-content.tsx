import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type TextColor, type Tone } from '@/constants';

import type { IconName } from '../base/icon';
import { IconContainer } from '../base/icon-container';
import { Subtitle } from '../base/subtitle';
import { Text } from '../base/text';
import { useIsLargeText } from '../base/use-is-large-text';
import { useIsNarrowWindow } from '../base/use-is-narrow-window';

export interface RowContentProps {
  title: string;
  titleColor?: TextColor;
  titleVariant?: 'rowTitle' | 'cardTitle';
  subtitle?: string;
  icon?: IconName;
  /** Stands in place of `icon`, such as a small ring or a thumbnail. */
  leading?: ReactNode;
  /** An amount at the row's end. */
  value?: string;
  /** A word below `value`. */
  status?: { label: string; tone: Tone };
  trailing?: ReactNode;
}

/** The layout that list, switch and radio rows share. */
export function RowContent({
  title,
  titleColor,
  titleVariant = 'rowTitle',
  subtitle,
  icon,
  leading,
  value,
  status,
  trailing,
}: RowContentProps): ReactElement {
  const isLargeText = useIsLargeText();
  const hasValueColumn = Boolean(value || status);
  // Three columns leave a title too little room in a narrow window. An icon is then dropped, and
  // `leading`, which carries information, stays while the value moves below the title.
  const lacksWidth = useIsNarrowWindow() && hasValueColumn;
  const isStacked = isLargeText || (lacksWidth && leading !== undefined);

  return (
    <View style={styles.row}>
      {!isLargeText && (icon && !lacksWidth ? <IconContainer icon={icon} /> : leading)}
      <View style={[styles.texts, !isStacked && styles.textColumns]}>
        <View style={!isStacked && styles.titleColumn}>
          <Text variant={titleVariant} color={titleColor}>
            {title}
          </Text>
          <Subtitle text={subtitle} />
        </View>
        {hasValueColumn && (
          <View style={isStacked ? styles.valueLine : styles.valueColumn}>
            {value ? <Text variant="amount">{value}</Text> : null}
            {status && (
              <Text
                variant="captionStrong"
                color={status.tone}
                align={isStacked ? 'left' : 'right'}
              >
                {status.label}
              </Text>
            )}
          </View>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, rowGap: spacing.xs, columnGap: spacing.sm },
  textColumns: { flexDirection: 'row', alignItems: 'center' },
  titleColumn: { flex: 1 },
  valueColumn: { maxWidth: '50%', alignItems: 'flex-end' },
  valueLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
