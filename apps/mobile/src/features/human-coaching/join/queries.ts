import type { InvitePreview } from '@food-journal/core';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { createApiClient } from '../../../api/api-client.ts';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';

// The endpoint is public, so these hooks also work before sign-in.
function createPreviewQuery(apiUrl: string, code: string) {
  return queryOptions({
    queryKey: ['invite-preview', code],
    queryFn: () => createApiClient({ apiUrl }).callEndpoint('previewInvite', { code }),
    // Each request counts against the rate limit of code attempts.
    retry: false,
    refetchOnWindowFocus: false,
    networkMode: 'always',
  });
}

export function useInvitePreviewQuery(code: string) {
  return useQuery(createPreviewQuery(useDependencies().apiUrl, code));
}

/** Validates a typed code, and caches its preview for `useInvitePreviewQuery`. */
export function useValidateInviteCode() {
  const { apiUrl } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (code: string): Promise<InvitePreview> => queryClient.query(createPreviewQuery(apiUrl, code)),
  });
}
