import type { EndpointInput } from '@food-journal/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { PROFILE_QUERY_KEY } from '../profile-cache.ts';
import { useAccount } from '../scope/account-provider.tsx';

const PASSWORD_STATUS_QUERY_KEY = ['password-status'];

/** Calls an endpoint that changes the address or password, then refetches what depends on them. */
export function useCredentialChange<Name extends 'changeEmail' | 'changePassword' | 'confirmEmail'>(
  name: Name,
) {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (input: EndpointInput<Name>) => api.callEndpoint(name, input),
    onSuccess: () =>
      Promise.all(
        [PROFILE_QUERY_KEY, PASSWORD_STATUS_QUERY_KEY].map((queryKey) =>
          queryClient.invalidateQueries({ queryKey }),
        ),
      ),
  });
}

export function useRequestConfirmationMail() {
  const { api } = useAccount();
  return useMutation({ mutationFn: () => api.callEndpoint('requestConfirmationMail', {}) });
}

export function usePasswordStatus() {
  const { api } = useAccount();
  return useQuery({
    queryKey: PASSWORD_STATUS_QUERY_KEY,
    queryFn: () => api.callEndpoint('getPasswordStatus', {}),
    // The answer changes with time, so each visit to the form asks again.
    gcTime: 0,
    staleTime: 0,
  });
}
