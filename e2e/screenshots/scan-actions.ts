import type { Locator, Page } from '@playwright/test';
import path from 'node:path';
import type { Texts } from './fixtures';

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../../server/extractor/tests/fixtures');
export const PHOTO_PATH = path.join(FIXTURE_DIRECTORY, 'osteopath-120.jpg');
export const PDF_PATH = path.join(FIXTURE_DIRECTORY, 'osteopath-120.pdf');

/** `value` replaces each placeholder in `text`. */
export function getButton(page: Page, text: string, value = 1): Locator {
  return page.getByRole('button', { name: text.replace(/{{\w+}}/g, String(value)), exact: true });
}

export async function capturePages(page: Page, texts: Texts, pageCount: number): Promise<void> {
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    await getButton(page, texts.scan.shutter).click();
    await getButton(page, texts.scan.finish, pageNumber).waitFor();
  }
}

export async function pickFile(
  page: Page,
  buttonText: string,
  file: Parameters<Page['setInputFiles']>[1],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonText).click();
  await (await fileChooser).setFiles(file);
}
