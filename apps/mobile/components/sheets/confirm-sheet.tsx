import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../base/text';
import { Button } from '../buttons/button';
import { Banner } from '../feedback/banner';
import { Sheet } from './sheet';

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Whether the confirmed action is running; the sheet cannot be closed meanwhile. */
  busy?: boolean;
  /** Why the confirmed action failed. */
  error?: string;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before an action, in place of `Alert.alert`. The caller closes it after `onConfirm`. */
export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  busy = false,
  error,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation('common');

  function closeUnlessBusy(): void {
    if (!busy) onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={closeUnlessBusy}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            busy={busy}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="plain"
            disabled={busy}
            onPress={onClose}
          />
        </>
      }
    >
      <Text color="secondary">{message}</Text>
      {children}
      {error ? <Banner tone="danger" message={error} /> : null}
    </Sheet>
  );
}
