import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getDeviceKey, issueDeviceKey, revokeDeviceKey } from '../../protocol/generated';
import { useServices } from '../useServices';

interface GatewayKey {
  /** When the current key was issued, or null without one. */
  readonly issuedAt: UseQueryResult<string | null>;
  /** Its result is the only copy of the key. */
  readonly issue: UseMutationResult<string, Error, void>;
  readonly revoke: UseMutationResult<unknown, Error, void>;
}

export function useGatewayKey(deviceId: string): GatewayKey {
  const { apiClient, queryClient } = useServices();
  const request = { client: apiClient, path: { deviceId } };
  const queryKey = ['gatewayKey', deviceId];
  // Also after a failure, since a lost response may hide a success.
  const onSettled = (): void => void queryClient.invalidateQueries({ queryKey });
  return {
    issuedAt: useQuery({ queryKey, queryFn: async () => (await getDeviceKey(request)).data.issuedAt }),
    issue: useMutation({ mutationFn: async () => (await issueDeviceKey(request)).data.key, onSettled }),
    revoke: useMutation({ mutationFn: () => revokeDeviceKey(request), onSettled }),
  };
}
