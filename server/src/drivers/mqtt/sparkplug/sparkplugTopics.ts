import type { DeviceOptions } from '../../driverOptions.js';

export interface SparkplugIds {
  readonly groupId: string;
  readonly edgeNodeId: string;
  /** Undefined for the edge node's own metrics. */
  readonly deviceId: string | undefined;
}

/** Undefined unless the device uses Sparkplug B. */
export function getSparkplugIds(options: DeviceOptions): SparkplugIds | undefined {
  const { sparkplugGroupId: groupId, sparkplugEdgeNodeId: edgeNodeId, sparkplugDeviceId: deviceId } = options;
  return groupId && edgeNodeId ? { groupId, edgeNodeId, deviceId: deviceId || undefined } : undefined;
}

export function formatTopic(
  { groupId, edgeNodeId }: SparkplugIds,
  messageType: string,
  deviceId?: string,
): string {
  const nodeTopic = `spBv1.0/${groupId}/${messageType}/${edgeNodeId}`;
  return deviceId === undefined ? nodeTopic : `${nodeTopic}/${deviceId}`;
}

/** One sequence runs through the messages of the node and all of its devices, so every device is subscribed. */
export function listSubscriptionTopics(ids: SparkplugIds): string[] {
  return [
    ...['NBIRTH', 'NDATA', 'NDEATH'].map((messageType) => formatTopic(ids, messageType)),
    ...['DBIRTH', 'DDATA', 'DDEATH'].map((messageType) => formatTopic(ids, messageType, '+')),
  ];
}

export function parseTopic(topic: string): { messageType: string | undefined; deviceId: string | undefined } {
  const [, , messageType, , deviceId] = topic.split('/');
  return { messageType, deviceId };
}
