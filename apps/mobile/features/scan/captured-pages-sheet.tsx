import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Sheet } from '@/components';
import { PageGallery } from '@/features/pages/page-gallery';
import { createScanPageSource } from '@/features/upload-queue/scan-page-image';
import { useUploadQueue } from '@/features/upload-queue/upload-queue-context';
import type { ScanEditor } from './use-scan-editor';

interface CapturedPagesSheetProps {
  editor: ScanEditor;
  onClose: () => void;
}

/** Shows the pages so far, starting at the last one, to retake or remove one. */
export function CapturedPagesSheet({ editor, onClose }: CapturedPagesSheetProps): ReactElement {
  const { t } = useTranslation(['scan', 'pages', 'uploads']);
  const { store } = useUploadQueue();
  const { pages } = editor;
  const [index, setIndex] = useState(pages.length - 1);

  function applyToVisiblePage(action: (uploadId: string) => void): void {
    const page = pages[index];
    if (page) {
      action(page.uploadId);
    }
    onClose();
  }

  return (
    <Sheet
      visible
      fullHeight
      title={t('pages:position', { pageNumber: index + 1, pageCount: pages.length })}
      subtitle={t('checkPages')}
      onClose={onClose}
      footer={
        <>
          {/* Removing the only page discards the scan. */}
          {editor.needsDiscardWarning && pages.length === 1 && (
            <Banner tone="warning" message={t('uploads:discard.replacementWarning')} />
          )}
          <Button
            variant="secondary"
            icon="camera-outline"
            label={t('retake')}
            onPress={() => applyToVisiblePage(editor.setReplacedUploadId)}
          />
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('removePage')}
            onPress={() => applyToVisiblePage(editor.removePage)}
          />
        </>
      }
    >
      <PageGallery
        sources={pages.map((page) => createScanPageSource(store, page))}
        index={index}
        onIndexChange={setIndex}
      />
    </Sheet>
  );
}
