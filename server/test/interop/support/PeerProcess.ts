import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { SerialQueue } from '../../../src/runtime/SerialQueue.js';

const PORT_CHECK_INTERVAL_MS = 50;

/** Debian's interpreter, which sees the python3-* packages. */
export const SYSTEM_PYTHON = process.env.INTEROP_SYSTEM_PYTHON ?? '/usr/bin/python3';

/** A program of the conda environment that holds asyncua and cpppo. Without INTEROP_PEERS_BIN, it is found on PATH. */
export function getPeerProgram(name: string) {
  return process.env.INTEROP_PEERS_BIN ? path.join(process.env.INTEROP_PEERS_BIN, name) : name;
}

/** `relativePath` starts at test/interop. */
export function getInteropPath(relativePath: string) {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}

async function isListening(port: number) {
  const socket = net.connect(port, '127.0.0.1');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** An independent program that listens on a loopback port. */
export class PeerProcess {
  private readonly commandQueue = new SerialQueue();
  private readonly outputLines: AsyncIterator<string>;
  private readonly closed: Promise<unknown>;
  private errorOutput = '';
  private isClosed = false;

  private constructor(private readonly child: ChildProcessWithoutNullStreams) {
    this.outputLines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();
    child.stderr.on('data', (chunk) => (this.errorOutput += chunk));
    child.on('error', (error) => (this.errorOutput += error.message));
    this.closed = new Promise((resolve) => child.on('close', resolve)).then(() => {
      this.isClosed = true;
      if (!child.killed) console.error(`The peer ${child.spawnfile} exited by itself: ${this.errorOutput}`);
    });
  }

  /** Resolves once `port` accepts connections. Rejects if the program is missing or exits, so the test fails. */
  static async start(program: string, programArguments: string[], port: number) {
    const peer = new PeerProcess(spawn(program, programArguments));
    while (!(await isListening(port))) {
      if (peer.isClosed)
        throw new Error(`The peer ${program} is missing or did not start: ${peer.errorOutput}`);
      await sleep(PORT_CHECK_INTERVAL_MS);
    }
    return peer;
  }

  /** For a script that responds to each JSON line on its standard input with one on its standard output. */
  sendCommand<Result>(command: object) {
    return this.commandQueue.runTask(async () => {
      this.child.stdin.write(`${JSON.stringify(command)}\n`);
      const { value, done } = await this.outputLines.next();
      if (done) throw new Error(`The peer exited: ${this.errorOutput}`);
      return JSON.parse(value) as Result;
    });
  }

  async stop() {
    this.child.kill('SIGKILL');
    await this.closed;
  }
}
