import { EXPORT_PATHS, type ExportFormat } from '@food-journal/core';
import { useMutation } from '@tanstack/react-query';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { useSession } from '../../auth/session-provider.tsx';
import { useCurrentDate } from '../../journal/data/use-current-date.ts';
import { PROFILE_QUERY_KEY } from '../profile-cache.ts';
import { useAccount } from '../scope/account-provider.tsx';
import { useCompleteDeletion } from '../scope/use-erase-local-account.ts';
import { requestAccountDeletion } from './pending-deletion.ts';

export function useExport() {
  const { apiUrl, fileSharing } = useDependencies();
  const { queryClient } = useAccount();
  const { session } = useSession();
  const today = useCurrentDate();
  return useMutation({
    mutationFn: (format: ExportFormat) =>
      fileSharing.shareRemoteFile({
        url: apiUrl + EXPORT_PATHS[format],
        headers: { Authorization: `Bearer ${session?.token}` },
        fileName: `food-journal-${today}.${format}`,
        mimeType: `application/${format}`,
      }),
    // The download reports no status code. If the session has ended, this request returns the user to Welcome.
    onError: () => void queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY }),
  });
}

export function useAccountDeletion() {
  const scope = useAccount();
  const completeDeletion = useCompleteDeletion();
  return useMutation({
    mutationFn: () => requestAccountDeletion(scope),
    onSuccess: () => completeDeletion(scope),
    // The response can have been lost. This request shows whether the account still exists.
    onError: () => void scope.queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY }),
  });
}
