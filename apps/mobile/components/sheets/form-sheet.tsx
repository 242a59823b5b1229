import { useState, type ReactElement } from 'react';

import { DiscardSheet } from './discard-sheet';
import { Sheet, type SheetProps } from './sheet';

interface FormSheetProps extends SheetProps {
  dirty: boolean;
}

/** A `Sheet` with fields, which asks before closing while `dirty`. */
export function FormSheet({ dirty, onClose, ...sheetProps }: FormSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function discardInput(): void {
    setIsConfirming(false);
    onClose();
  }

  return (
    <>
      <Sheet {...sheetProps} onClose={dirty ? () => setIsConfirming(true) : onClose} />
      <DiscardSheet
        visible={isConfirming}
        onConfirm={discardInput}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
