import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants';

import { Icon } from '../base/icon';
import { Text } from '../base/text';
import { useAnnouncement } from '../base/use-announcement';

export interface FieldMessages {
  hint?: string;
  /** Asks the user to check the value, as after a low-confidence extraction. */
  warning?: string;
  error?: string;
}

/** The most urgent message of a field: its error, else its warning, else its hint. */
export function selectFieldMessage({ hint, warning, error }: FieldMessages): {
  text?: string;
  tone?: 'danger' | 'warning';
} {
  if (error) return { text: error, tone: 'danger' };
  if (warning) return { text: warning, tone: 'warning' };
  return { text: hint };
}

/** The line below a field. Screen readers announce an error when it appears. */
export function FieldMessage(messages: FieldMessages): ReactElement | null {
  const { text, tone } = selectFieldMessage(messages);
  useAnnouncement(messages.error);
  if (!text) return null;

  return (
    <View style={styles.message}>
      {tone && <Icon name="alert-circle" size={16} color={tone} />}
      <Text
        role={tone === 'danger' ? 'alert' : undefined}
        variant="caption"
        color={tone ?? 'muted'}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: spacing.xs },
  text: { flexShrink: 1 },
});
