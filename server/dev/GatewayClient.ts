import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type {
  CommandReport,
  GatewayCommand,
  GatewayReadingInput,
  GatewayReceipt,
} from '../src/drivers/httpGateway/gatewaySchemas.js';
import { type Clock, systemClock } from '../src/runtime/clock.js';

const POLL_RETRY_DELAY_MS = 500;

/** The gateway's side of the HTTP gateway API, for the simulated plant and the tests. */
export class GatewayClient {
  readonly receivedCommands: GatewayCommand[] = [];
  /** If false, commands are collected and neither applied nor reported, so they time out. */
  isConfirming = true;
  private polling: { controller: AbortController; loop: Promise<void> } | undefined;

  constructor(
    private readonly serverUrl: string,
    private readonly key: string,
    private readonly clock: Clock = systemClock,
  ) {}

  async sendReadings(
    readings: readonly GatewayReadingInput[],
    batchId: string = randomUUID(),
  ): Promise<GatewayReceipt> {
    const response = await this.sendRequest('/gateway/readings', { body: { batchId, readings } });
    return (await response.json()) as GatewayReceipt;
  }

  async pollCommands(waitSeconds = 25, signal?: AbortSignal): Promise<GatewayCommand[]> {
    const response = await this.sendRequest(`/gateway/commands?waitSeconds=${waitSeconds}`, { signal });
    const { items } = (await response.json()) as { items: GatewayCommand[] };
    this.receivedCommands.push(...items);
    return items;
  }

  async reportCommand(commandId: string, report: CommandReport): Promise<void> {
    await this.sendRequest(`/gateway/commands/${commandId}/state`, { body: report });
  }

  /** By default a command is applied by sending its value back as a reading. */
  startPolling(
    applyCommand: (command: GatewayCommand) => unknown = ({ address, value }) =>
      this.sendReadings([{ address, value }]),
  ): void {
    const controller = new AbortController();
    this.polling = { controller, loop: this.pollUntilStopped(applyCommand, controller.signal) };
  }

  async stopPolling(): Promise<void> {
    this.polling?.controller.abort();
    await this.polling?.loop;
  }

  private async pollUntilStopped(
    applyCommand: (command: GatewayCommand) => unknown,
    signal: AbortSignal,
  ): Promise<void> {
    while (!signal.aborted) {
      try {
        for (const command of await this.pollCommands(undefined, signal)) {
          // The network can hold a response back for longer than the command is valid.
          if (!this.isConfirming || this.clock.getTimeMs() >= Date.parse(command.expiresAt)) continue;
          await applyCommand(command);
          await this.reportCommand(command.id, { state: 'applied' });
        }
      } catch {
        // The server is restarting, or the poll was aborted. A command is never applied a second time.
        if (!signal.aborted) await sleep(POLL_RETRY_DELAY_MS);
      }
    }
  }

  private async sendRequest(
    path: string,
    { body, signal }: { body?: object; signal?: AbortSignal },
  ): Promise<Response> {
    const response = await fetch(this.serverUrl + path, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${this.key}`, 'content-type': 'application/json' },
      body: body && JSON.stringify(body),
      signal,
    });
    if (!response.ok) throw new Error(`${path} returned status ${response.status}: ${await response.text()}`);
    return response;
  }
}
