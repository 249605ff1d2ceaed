import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { DEVICE_REQUEST_TIMEOUT_MS } from '../../config/timeouts';
import {
  type ConnectionTest,
  testConnection,
  testRead,
  type TestRead,
  type TestReadData,
} from '../../protocol/generated';
import { useServices } from '../useServices';
import type { ConnectionSettings } from './deviceForm';

export function useConnectionTest(
  sectionId: string,
  deviceId: string | undefined,
): UseMutationResult<ConnectionTest, Error, ConnectionSettings> {
  const { apiClient: client } = useServices();
  return useMutation({
    mutationFn: async (settings) => {
      const body = { ...settings, deviceId };
      return (await testConnection({ client, path: { sectionId }, body, timeout: DEVICE_REQUEST_TIMEOUT_MS }))
        .data;
    },
  });
}

export function useTestRead(deviceId: string): UseMutationResult<TestRead, Error, TestReadData['body']> {
  const { apiClient: client } = useServices();
  return useMutation({
    mutationFn: async (body) =>
      (await testRead({ client, path: { deviceId }, body, timeout: DEVICE_REQUEST_TIMEOUT_MS })).data,
  });
}
