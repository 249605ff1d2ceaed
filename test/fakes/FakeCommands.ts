import { getCommand, sendCommand, type Command } from '../../src/protocol/generated';
import { buildCommand } from './builders';
import type { FakeBackend } from './FakeBackend';
import { createLostResponse, createRefusal } from './FakeHttpServer';

const COMMAND_TIMEOUT_MS = 15_000;

/** The command routes of the data stand-in, with the server's lifecycle in memory. */
export class FakeCommands {
  /** `neverConfirm` acknowledges each command and times it out. */
  mode: 'confirm' | 'neverConfirm' = 'confirm';
  /** `request` never reaches the server; `response` does, and its response is lost. */
  lostPart: 'request' | 'response' | null = null;
  private readonly commands = new Map<string, Command>();

  constructor(private readonly backend: FakeBackend) {
    backend.http.setHandler(sendCommand, ({ body: { expiresAt, ...request } }) => {
      if (this.lostPart === 'request') throw createLostResponse();
      const command = this.startCommand(request);
      if (this.lostPart === 'response') throw createLostResponse();
      return command;
    });
    backend.http.setHandler(getCommand, ({ path }) => {
      const command = this.commands.get(path.commandId);
      if (!command) throw createRefusal(404, 'notFound', 'This command doesn’t exist.');
      return command;
    });
  }

  /** Also for a command of another user. Wrap the call in `act`. */
  startCommand(fields: Partial<Command>): Command {
    const command = buildCommand(fields);
    const getTime = (): string => this.backend.socket.getServerTime();
    this.publishCommand(command);
    this.updateCommand(command.id, { state: 'acknowledged', acknowledgedAt: getTime() });
    if (this.mode === 'confirm') {
      this.backend.socket.replayReadings({ tagId: command.tagId, value: command.requested });
      this.updateCommand(command.id, { state: 'applied', finishedAt: getTime() });
    } else {
      setTimeout(() => {
        if (this.commands.get(command.id)?.state !== 'acknowledged') return;
        this.updateCommand(command.id, { state: 'timedOut', finishedAt: getTime() });
      }, COMMAND_TIMEOUT_MS);
    }
    return command;
  }

  /** Wrap the call in `act`. */
  updateLatestCommand(changes: Partial<Command>): void {
    this.updateCommand([...this.commands.keys()].at(-1) ?? '', changes);
  }

  private updateCommand(commandId: string, changes: Partial<Command>): void {
    this.publishCommand(buildCommand({ ...this.commands.get(commandId), ...changes }));
  }

  private publishCommand(command: Command): void {
    this.commands.set(command.id, command);
    this.backend.data.commands = [...this.commands.values()].filter(({ finishedAt }) => finishedAt === null);
    this.backend.socket.sendMessage({ type: 'command.state', command });
  }
}
