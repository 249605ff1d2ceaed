import { useQuery } from '@tanstack/react-query';
import { previewThresholds, type Threshold } from '../../protocol/generated';
import { useConnection } from '../connection/useConnection';
import { useServices } from '../useServices';

const TYPING_DELAY_MS = 300;

export type PreviewThreshold = Pick<Threshold, 'level' | 'limit' | 'deadband' | 'severity'> &
  Partial<Pick<Threshold, 'delaySeconds'>>;

/** How many alarms `thresholds` would have raised in the last 24 hours. Undefined until it is known. */
export function usePreviewAlarmCount(
  tagId: string,
  thresholds: readonly PreviewThreshold[],
): { alarmCount: number | undefined; isUnavailable: boolean } {
  const { apiClient } = useServices();
  const { isOnline } = useConnection();
  const limits = thresholds.map(({ severity, ...limit }) => limit);
  const { data: alarmCount, isError } = useQuery({
    queryKey: ['thresholdPreview', tagId, limits],
    async queryFn({ signal }) {
      // The next keystroke aborts `signal` during this delay, and the request is then never sent.
      await new Promise((resolve) => setTimeout(resolve, TYPING_DELAY_MS));
      const body = { thresholds: limits };
      return (await previewThresholds({ client: apiClient, path: { tagId }, body, signal })).data.alarmCount;
    },
    enabled: isOnline && limits.length > 0,
  });
  return { alarmCount, isUnavailable: isError || !isOnline };
}
