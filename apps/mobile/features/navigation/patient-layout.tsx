import type { ReactElement } from 'react';
import { UploadQueueProvider } from '@/features/upload-queue/upload-queue-provider';
import { StackLayout } from './stack-layout';

export function PatientLayout(): ReactElement {
  return (
    <UploadQueueProvider>
      <StackLayout />
    </UploadQueueProvider>
  );
}
