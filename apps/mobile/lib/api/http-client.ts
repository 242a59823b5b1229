import { create, type AxiosInstance } from 'axios';

// Longer than the server's own limits of 20 s for an extraction and 15 s for a submission.
const REQUEST_TIMEOUT_MS = 30_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  return create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, allowAbsoluteUrls: false });
}
