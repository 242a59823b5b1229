import type { Page } from '@playwright/test';
import { buildProblemReply } from '@/dev/fake-server/replies';
import type { Schemas } from '@/lib/api/schemas';

type UrlPattern = Parameters<Page['route']>[0];

/** Holds back the matching requests. Returns the function that releases them. */
export async function holdRequests(page: Page, urlPattern: UrlPattern): Promise<() => void> {
  let releaseRequests = () => {};
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(urlPattern, (route) => release.then(() => route.continue()));
  return releaseRequests;
}

/** Answers the matching requests with the problem `code`, in place of the server. */
export async function failRequests(
  page: Page,
  urlPattern: UrlPattern,
  status = 500,
  code: Schemas['ErrorCode'] = 'internal_error',
): Promise<void> {
  const [, json] = buildProblemReply(status, code);
  await page.route(urlPattern, (route) => route.fulfill({ status, json }));
}

/** Changes the server's answer, for states that depend on timing or on the extraction's result. */
export async function overrideInvoice(
  page: Page,
  id: string,
  fields: Partial<Schemas['Invoice']>,
): Promise<void> {
  await page.route(`**/invoices/${id}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}
