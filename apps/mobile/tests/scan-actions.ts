import { screen, userEvent } from '@testing-library/react-native';

/** Waits until the button exists and is enabled. */
export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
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
  return screen.findByRole('heading', { name: 'Review invoice' }, { timeout: 30_000 });
}
