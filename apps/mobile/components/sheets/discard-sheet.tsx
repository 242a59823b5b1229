import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DiscardPrompt } from '@/lib/forms';

import { ConfirmSheet } from './confirm-sheet';

/** Asks whether to discard unsaved input; takes the `discardPrompt` of `useDiscardGuard`. */
export function DiscardSheet(prompt: DiscardPrompt): ReactElement {
  const { t } = useTranslation('common');
  return (
    <ConfirmSheet
      {...prompt}
      destructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
    />
  );
}
