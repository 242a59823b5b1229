import type { Schemas } from '@/lib/api/schemas';

/** An error reply, as in `mock.onPost('/contracts').reply(...buildProblemReply(404, 'not_found'))`. */
export function buildProblemReply(
  status: number,
  code: Schemas['ErrorCode'],
  errors: Schemas['Problem']['errors'] = [],
): [number, Schemas['Problem']] {
  return [status, { title: code, status, code, errors }];
}
