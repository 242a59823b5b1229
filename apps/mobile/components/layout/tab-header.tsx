import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants';

import { Text } from '../base/text';
import { IconButton, type IconButtonProps } from '../buttons/icon-button';

// The header does not scroll, so each further line takes room from the content.
const MAX_SUBTITLE_FONT_SCALE = 1.4;

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  action?: IconButtonProps;
}

/** The header of a tab page: a large title, a subtitle and one icon button. */
export function TabHeader({ title, subtitle, action }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="pageTitle" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="muted"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_SUBTITLE_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action && <IconButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.gutter,
    paddingTop: spacing.sm,
  },
  titles: { flex: 1 },
});
