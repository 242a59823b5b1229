import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { FakeServices } from '@/dev/fake-services';
import { pressButton } from './user-actions';

/** Makes each photo an osteopath's invoice for €120, with treatment on 2026-02-04. */
export function setSampleInvoicePhoto({ camera, temporaryFiles }: FakeServices) {
  const photo = readFileSync(path.resolve(__dirname, '../dev/public/sample-invoice.jpg'));
  camera.createPhoto = () => temporaryFiles.createFile(photo);
}

/** Takes the first `pageCount` photos on the scan screen, and waits until they are stored. */
export async function capturePages(pageCount: number) {
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    await pressButton('Take photo');
    await screen.findByRole('button', { name: `Done (${pageNumber})`, disabled: false });
  }
}

/** Takes `pageCount` photos on the scan screen and finishes the scan. */
export async function scanPages(pageCount: number) {
  await capturePages(pageCount);
  await pressButton(`Done (${pageCount})`);
}

export function findReviewScreen() {
  return screen.findByRole('heading', { name: 'Review invoice' });
}
