import { expect } from '@playwright/test';
import { test } from '../fixtures';

test('the referral page opens the app with its code', async ({ page, server }) => {
  const code = (await server.createAccount('midwife')).profile.referral_code;

  await page.goto(`${server.url}/r/${code}`);

  await expect(page.locator(`a[href="salbei://r/${code}"]`)).toBeVisible();
});

test('the referral page leads to the Impressum and the privacy notice', async ({
  page,
  server,
}) => {
  const code = (await server.createAccount('practice')).profile.referral_code;
  await page.goto(`${server.url}/r/${code}`);

  await page.getByRole('link', { name: 'Datenschutz' }).click();

  await expect(page.getByRole('heading', { name: 'Datenschutz' })).toBeInViewport();
  await expect(page.getByText('Salbei Beispiel GmbH')).toBeVisible();
});

test('the sign-in page opens the app with its token', async ({ page, server }) => {
  await page.goto(`${server.url}/auth/magic?token=abc`);

  await expect(page.locator('a[href="salbei://auth/magic?token=abc"]')).toBeVisible();
});
