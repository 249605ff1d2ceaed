import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const SOURCE_ENTRY = ['--import', 'tsx', 'src/main.ts'];
/** As `npm start` runs it. Needs `npm run build`. */
export const BUILT_ENTRY = ['--max-old-space-size=1024', 'dist/main.js'];

/**
 * The production entry as a child process, for tests that send it signals. To run it on a TestServer's data and
 * port, call `server.suspend()` and pass `server.environment`.
 */
export class ServerProcess {
  url = '';
  readonly logLines: string[] = [];
  private readonly exitCode: Promise<number | null>;

  private constructor(readonly child: ChildProcess) {
    this.exitCode = once(child, 'exit').then(([code]) => code);
  }

  /** Resolves once the server listens, as the active instance or as the standby. */
  static async start(environment: Record<string, string>, entry = SOURCE_ENTRY) {
    const child = spawn(process.execPath, entry, {
      cwd: SERVER_DIRECTORY,
      env: { PATH: process.env.PATH, ...environment },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const server = new ServerProcess(child);
    server.url = await new Promise((resolve, reject) => {
      child.once('exit', (code) => reject(new Error(`The server exited with code ${code} before listening`)));
      createInterface({ input: child.stdout }).on('line', (line) => {
        server.logLines.push(line);
        if (line.includes('"msg":"Listening"')) resolve(JSON.parse(line).url);
      });
    });
    return server;
  }

  async isReady() {
    return (await fetch(`${this.url}/health`)).ok;
  }

  /** Resolves with the exit code, which is null after SIGKILL. */
  stop(signal: NodeJS.Signals = 'SIGTERM') {
    this.child.kill(signal);
    return this.exitCode;
  }
}
