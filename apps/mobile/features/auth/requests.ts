import { useSession } from '@/features/session/session-context';
import { useApiClient } from '@/lib/api/api-client';
import type { Schemas } from '@/lib/api/schemas';
import { useLanguage } from '@/lib/i18n';
import { useServices } from '@/services/context';
import { deleteMailRequest, writeMailRequest } from './mail-request';
import type { PendingSignIn } from './pending-sign-in';

interface RequestsByPath {
  '/auth/apple': Schemas['IdentitySignInRequest'];
  '/auth/email': Schemas['PasswordSignInRequest'];
  '/auth/google': Schemas['IdentitySignInRequest'];
  '/auth/magic/verify': Schemas['CodeSignInRequest'];
}

type SignIn = <Path extends keyof RequestsByPath>(
  path: Path,
  request: RequestsByPath[Path],
) => Promise<Schemas['Profile']>;

/** Returns a function that exchanges credentials for a session. The route guards then navigate. */
export function useSignIn(): SignIn {
  const apiClient = useApiClient();
  const services = useServices();
  const session = useSession();

  return async (path, request) => {
    const { data } = await apiClient.post<Schemas['SignInResponse']>(path, request);
    await deleteMailRequest(services);
    await session.signIn(data);
    return data.profile;
  };
}

export function useSendSignInMail(): (pendingSignIn: PendingSignIn) => Promise<void> {
  const apiClient = useApiClient();
  const language = useLanguage();
  const services = useServices();

  return async ({ purpose, email, role }) => {
    const request: Schemas['SignInMailRequest'] = { email, role, language };
    await apiClient.post('/auth/magic', request);
    await writeMailRequest(services, { purpose, email });
  };
}
