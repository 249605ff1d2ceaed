import { createServer, type Server, type ServerResponse } from 'node:http';
import { collectDefaultMetrics, Counter, Gauge, Registry } from 'prom-client';
import { startListening, stopListening } from '../http/listen.js';
import type { Services } from '../services.js';

interface MetricDefinition {
  name: string;
  help: string;
  getValue(services: Services): number;
}

const COUNTERS: MetricDefinition[] = [
  {
    name: 'gaugehouse_readings_total',
    help: 'Readings received from devices',
    getValue: ({ telemetry }) => telemetry.getReadingCount(),
  },
  {
    name: 'gaugehouse_dropped_readings_total',
    help: 'Readings lost to buffer overflow',
    getValue: ({ history }) => history.getBufferStatus().droppedReadingCount,
  },
];

const GAUGES: MetricDefinition[] = [
  {
    name: 'gaugehouse_active',
    help: '1 while this instance holds the plant lock',
    getValue: ({ plantLock }) => Number(plantLock.isHeld()),
  },
  {
    name: 'gaugehouse_buffered_readings',
    help: 'Readings that wait to be stored',
    getValue: ({ history }) => history.getBufferStatus().bufferedReadingCount,
  },
  {
    name: 'gaugehouse_devices',
    help: 'Configured devices',
    getValue: ({ catalog }) => catalog.listDevices().length,
  },
  {
    name: 'gaugehouse_offline_devices',
    help: 'Devices that are offline',
    getValue: ({ catalog, deviceStatuses }) =>
      catalog.listDevices().filter(({ id }) => deviceStatuses.getStatus(id).state === 'offline').length,
  },
  {
    name: 'gaugehouse_open_alarms',
    help: 'Alarms that are uncleared or unacknowledged',
    getValue: ({ catalog, alarms }) =>
      catalog.listSites().reduce((count, site) => count + alarms.listOpenAlarms(site.id).length, 0),
  },
  {
    name: 'gaugehouse_sockets',
    help: 'Open WebSocket connections',
    getValue: ({ realtime }) => realtime.getClientCount(),
  },
];

/** Prometheus metrics, on a port of their own so that the public address never serves them. */
export class MetricsServer {
  private readonly registry = new Registry();
  private readonly server: Server = createServer(
    (request, response) => void this.handleRequest(request.url, response),
  );

  /** `getServices` gives undefined on the standby, where every figure of the plant is 0. */
  constructor(private readonly getServices: () => Services | undefined) {}

  /** Returns the URL. */
  start(host: string, port: number): Promise<string> {
    const registers = [this.registry];
    const readValue = (definition: MetricDefinition): number => {
      const services = this.getServices();
      return services ? definition.getValue(services) : 0;
    };
    collectDefaultMetrics({ register: this.registry });
    for (const definition of GAUGES) {
      const gauge: Gauge = new Gauge({
        ...definition,
        registers,
        collect: () => gauge.set(readValue(definition)),
      });
    }
    for (const definition of COUNTERS) {
      const counter: Counter = new Counter({
        ...definition,
        registers,
        collect() {
          counter.reset();
          counter.inc(readValue(definition));
        },
      });
    }
    return startListening(this.server, host, port);
  }

  stop(): Promise<void> {
    return stopListening(this.server);
  }

  private async handleRequest(path: string | undefined, response: ServerResponse): Promise<void> {
    if (path !== '/metrics') return void response.writeHead(404).end();
    response.writeHead(200, { 'Content-Type': this.registry.contentType }).end(await this.registry.metrics());
  }
}
