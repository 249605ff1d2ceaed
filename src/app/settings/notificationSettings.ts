import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getNotificationSettings,
  sendTestNotification,
  setQuietHours,
  type NotificationSettings,
  type QuietHours,
  type TestNotificationResult,
} from '../../protocol/generated';
import { NOTIFICATION_SETTINGS_KEY, type PushState } from '../notifications/PushRegistration';
import { useServices } from '../useServices';

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: NOTIFICATION_SETTINGS_KEY,
    queryFn: async () => (await getNotificationSettings({ client: apiClient })).data,
  });
}

export function useQuietHoursUpdate(): UseMutationResult<NotificationSettings, Error, QuietHours | null> {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (quietHours) => (await setQuietHours({ client: apiClient, body: { quietHours } })).data,
    onSuccess: (settings) => queryClient.setQueryData(NOTIFICATION_SETTINGS_KEY, settings),
  });
}

export function useTestNotification(): UseMutationResult<TestNotificationResult, Error, void> {
  const { apiClient } = useServices();
  return useMutation({ mutationFn: async () => (await sendTestNotification({ client: apiClient })).data });
}

function describeMissingPush(isPushConfigured: boolean, status: PushState['status']): string {
  if (!isPushConfigured) return 'Your server has no push relay.';
  if (status === 'declined') return 'Notifications are off on this phone.';
  return status === 'unavailable' ? 'This phone can’t receive push.' : 'This phone isn’t registered yet.';
}

/** How alarms reach the user while the app is closed, and why not by push if so. */
export function describeChannel(
  { channel, isPushConfigured }: NotificationSettings,
  status: PushState['status'],
): { readonly name: string; readonly explanation: string } {
  const missingPush = describeMissingPush(isPushConfigured, status);
  switch (channel) {
    case 'push':
      return status === 'available' || status === 'unknown'
        ? { name: 'Push', explanation: 'They arrive even when the app is closed.' }
        : { name: 'Push', explanation: `${missingPush} Alarms go to a phone that you registered earlier.` };
    case 'email':
      return {
        name: 'Email',
        explanation: `${missingPush} Only critical alarms reach you while the app is closed.`,
      };
    case 'appOnly':
      return {
        name: 'In the app only',
        explanation: `${missingPush} Nothing reaches you while the app is closed.`,
      };
  }
}
