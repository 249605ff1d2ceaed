import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiClient } from '../../protocol/createApiClient';
import { useServices } from '../useServices';

/** Sends a change to the plant, and succeeds once the site cache shows it. */
export function usePlantMutation<Variables = void, Result = unknown>(
  sendRequest: (client: ApiClient, variables: Variables) => Promise<Result>,
  onSuccess?: (result: Result) => void,
): UseMutationResult<Result, Error, Variables> {
  const { apiClient, siteCache } = useServices();
  return useMutation({
    mutationFn: async (variables) => {
      const result = await sendRequest(apiClient, variables);
      await siteCache.reload();
      return result;
    },
    onSuccess: (result) => onSuccess?.(result),
  });
}
