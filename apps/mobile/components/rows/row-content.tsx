import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type TextColor, type Tone } from '@/constants';

import type { IconName } from '../base/icon';
import { IconContainer } from '../base/icon-container';
import { Subtitle } from '../base/subtitle';
import { Text } from '../base/text';
import { useIsLargeText } from '../base/use-is-large-text';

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
  return (
    <View style={styles.row}>
      {!isLargeText && (icon ? <IconContainer icon={icon} /> : leading)}
      <View style={[styles.texts, !isLargeText && styles.textColumns]}>
        <View style={!isLargeText && styles.titleColumn}>
          <Text variant={titleVariant} color={titleColor}>
            {title}
          </Text>
          <Subtitle text={subtitle} />
        </View>
        {value || status ? (
          <View style={!isLargeText && styles.valueColumn}>
            {value ? <Text variant="amount">{value}</Text> : null}
            {status && (
              <Text
                variant="captionStrong"
                color={status.tone}
                align={isLargeText ? 'left' : 'right'}
              >
                {status.label}
              </Text>
            )}
          </View>
        ) : null}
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
});
