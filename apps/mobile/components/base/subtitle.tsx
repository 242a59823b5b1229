import type { ReactElement } from 'react';

import { Text } from './text';

/** The muted line below a title; nothing when `text` is missing or empty. */
export function Subtitle({ text }: { text: string | undefined }): ReactElement | null {
  if (!text) return null;
  return (
    <Text variant="caption" color="muted">
      {text}
    </Text>
  );
}
