import { useSession } from '@/features/session/session-context';
import { useApiClient } from '@/lib/api/api-client';
import type { Schemas } from '@/lib/api/schemas';
import { useLanguage } from '@/lib/i18n';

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
  const session = useSession();

  return async (path, request) => {
    const { data } = await apiClient.post<Schemas['SignInResponse']>(path, request);
    await session.signIn(data);
    return data.profile;
  };
}

export function useSendSignInMail(): (email: string, role: Schemas['Role']) => Promise<void> {
  const apiClient = useApiClient();
  const language = useLanguage();

  return async (email, role) => {
    const request: Schemas['SignInMailRequest'] = { email, role, language };
    await apiClient.post('/auth/magic', request);
  };
}
