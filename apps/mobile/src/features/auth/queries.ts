import type { EndpointInput } from '@food-journal/core';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { createApiClient, type ApiClient } from '../../api/api-client.ts';
import { useDependencies } from '../../dependencies/app-dependencies.ts';
import { useShowToast } from '../../ui/toast.tsx';
import { usePendingInviteCode } from '../human-coaching/join/pending-invite-code.tsx';
import { useSession } from './session-provider.tsx';

export type MailSignInInput = EndpointInput<'createMailSession'>;

function usePublicApi(): ApiClient {
  const { apiUrl } = useDependencies();
  return createApiClient({ apiUrl });
}

export function useSignIn() {
  const api = usePublicApi();
  const { startSession } = useSession();
  return useMutation({
    mutationFn: (input: EndpointInput<'createSession'>) => api.callEndpoint('createSession', input),
    onSuccess: startSession,
  });
}

export function useSignUp() {
  const api = usePublicApi();
  const { startSession } = useSession();
  return useMutation({
    mutationFn: (input: EndpointInput<'createAccount'>) => api.callEndpoint('createAccount', input),
    onSuccess: startSession,
  });
}

export function useRequestSignInMail() {
  const api = usePublicApi();
  const { inviteCode } = usePendingInviteCode();
  return useMutation({
    mutationFn: (input: EndpointInput<'requestSignInMail'>) =>
      api.callEndpoint('requestSignInMail', { ...input, inviteCode: inviteCode ?? undefined }),
  });
}

export function useMailSignIn() {
  const api = usePublicApi();
  const { startSession } = useSession();
  const { setInviteCode } = usePendingInviteCode();
  const router = useRouter();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (input: MailSignInInput) => api.callEndpoint('createMailSession', input),
    async onSuccess(session, { password }) {
      if (session.inviteCode) setInviteCode(session.inviteCode);
      await startSession(session);
      if (session.hasPassword && password === undefined) {
        const action = { label: 'Set a new one', onPress: () => router.push('/password') };
        showToast({ message: 'Forgotten your password?', action });
      }
    },
  });
}
