import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from '../buttons/button';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  title?: string;
  /** The cause, in the user's words. */
  message: string;
  onRetry: () => void;
  /** Whether the retry is running. */
  busy?: boolean;
  secondaryAction?: Action;
}

/** A card for content that failed to load, with its cause and a retry button. */
export function ErrorState({
  title,
  message,
  onRetry,
  busy,
  secondaryAction,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <EmptyState
      icon="alert-outline"
      tone="danger"
      title={title ?? t('loadFailed')}
      message={message}
      action={{
        label: t('retry'),
        icon: 'refresh-outline',
        variant: 'secondary',
        onPress: onRetry,
        busy,
      }}
      secondaryAction={secondaryAction}
    />
  );
}
