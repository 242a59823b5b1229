import { isAxiosError, isCancel } from 'axios';
import type { Schemas } from './schemas';

/** Returns the server's RFC 9457 answer inside `error`, or null if it carries none. */
export function getProblem(error: unknown): Schemas['Problem'] | null {
  const body = isAxiosError(error) ? parseBody(error.response?.data) : null;
  return isProblem(body) ? body : null;
}

/** Whether the request failed without an answer from the server itself. */
export function isConnectionError(error: unknown): boolean {
  if (!isAxiosError(error)) {
    return false;
  }
  if (!error.response) {
    return !isCancel(error);
  }
  // A proxy answers 502, 503 or 504 without a problem body while the server is down.
  return [502, 503, 504].includes(error.response.status) && getProblem(error) === null;
}

function isProblem(body: unknown): body is Schemas['Problem'] {
  return typeof body === 'object' && body !== null && 'code' in body;
}

// A request for a file receives its error body as bytes too.
function parseBody(body: unknown): unknown {
  if (!(body instanceof ArrayBuffer || ArrayBuffer.isView(body))) {
    return body;
  }
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    return null;
  }
}
