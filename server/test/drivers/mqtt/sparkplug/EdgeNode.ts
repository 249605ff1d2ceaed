import proto from 'sparkplug-payload/lib/sparkplugPayloadProto.js';
import type { MqttBroker } from '../../../../dev/plant/MqttBroker.js';

// Eclipse Tahu's generated classes, so that the driver's own schema is tested against an independent one.
const { Payload } = proto.org.eclipse.tahu.protobuf;
export type TahuMetric = proto.org.eclipse.tahu.protobuf.Payload.IMetric;

export const SPARKPLUG_OPTIONS = {
  sparkplugGroupId: 'Plant',
  sparkplugEdgeNodeId: 'Edge',
  sparkplugDeviceId: 'Pump',
};
export const DATATYPES = {
  int8: 1,
  int16: 2,
  int32: 3,
  int64: 4,
  uint32: 7,
  uint64: 8,
  float: 9,
  double: 10,
  boolean: 11,
  string: 12,
};

/** An edge node with one device, which responds to rebirth requests. */
export class EdgeNode {
  readonly commands: { topic: string; metrics: TahuMetric[] }[] = [];
  onCommand: (metric: TahuMetric) => void = () => undefined;
  rebirthRequestCount = 0;
  isResponding = true;
  sequence = 0;
  sessionNumber = 7;

  constructor(
    private readonly broker: MqttBroker,
    public birthMetrics: TahuMetric[],
  ) {
    broker.onClientMessage = ({ topic, payload }) => this.handleCommand(topic, payload as Buffer);
  }

  async publishBirths() {
    this.sequence = 0;
    await Promise.all([
      this.publishMetrics('NBIRTH/Edge', [this.createSessionMetric(this.sessionNumber)]),
      this.publishMetrics('DBIRTH/Edge/Pump', this.birthMetrics),
    ]);
  }

  publishData(...metrics: TahuMetric[]) {
    return this.publishMetrics('DDATA/Edge/Pump', metrics);
  }

  publishNodeDeath(sessionNumber = this.sessionNumber) {
    return this.publishPayload('NDEATH/Edge', { metrics: [this.createSessionMetric(sessionNumber)] });
  }

  publishMetrics(topicSuffix: string, metrics: TahuMetric[]) {
    return this.publishPayload(topicSuffix, { timestamp: Date.now(), seq: this.sequence++ % 256, metrics });
  }

  private publishPayload(topicSuffix: string, payload: proto.org.eclipse.tahu.protobuf.IPayload) {
    return this.broker.publishMessage(
      `spBv1.0/Plant/${topicSuffix}`,
      Buffer.from(Payload.encode(payload).finish()),
    );
  }

  private createSessionMetric(sessionNumber: number) {
    return { name: 'bdSeq', datatype: DATATYPES.int64, longValue: sessionNumber };
  }

  private handleCommand(topic: string, payload: Buffer) {
    const { metrics } = Payload.toObject(Payload.decode(payload), { longs: Number });
    if (
      topic === 'spBv1.0/Plant/NCMD/Edge' &&
      metrics[0].name === 'Node Control/Rebirth' &&
      metrics[0].booleanValue
    ) {
      this.rebirthRequestCount++;
      if (this.isResponding) void this.publishBirths();
    } else {
      this.commands.push({ topic, metrics });
      metrics.forEach(this.onCommand);
    }
  }
}
