import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { listTimeZones } from '../../protocol/generated';
import { useServices } from '../useServices';

interface TimeZoneChoice {
  readonly value: string;
  readonly label: string;
  readonly description: string;
}

interface TimeZoneChoices {
  readonly choices: readonly TimeZoneChoice[];
  readonly error: unknown;
  readonly retry: () => void;
}

/** The list comes from the server, because Hermes has no `Intl.supportedValuesOf`. `initialId` is always first. */
export function useTimeZoneChoices(initialId: string): TimeZoneChoices {
  const { apiClient } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['timeZones'],
    queryFn: async ({ signal }) => (await listTimeZones({ client: apiClient, signal })).data.items,
    staleTime: Infinity,
  });
  const choices = useMemo(() => {
    const initialZone = data?.find(({ id }) => id === initialId) ?? { id: initialId, name: '' };
    return [initialZone, ...(data ?? []).filter((zone) => zone !== initialZone)].map(({ id, name }) => {
      const [city = id, ...regions] = id.replace(/_/g, ' ').split('/').reverse();
      return { value: id, label: city, description: [...regions, name].filter(Boolean).join(' · ') };
    });
  }, [data, initialId]);
  return { choices, error, retry: () => void refetch() };
}
