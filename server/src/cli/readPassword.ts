import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';

/** Prompts without echo on a terminal. Otherwise reads the first line of standard input. */
export async function readPassword(): Promise<string> {
  const { stdin, stderr } = process;
  const discardedEcho = new Writable({ write: (_chunk, _encoding, callback) => callback() });
  const lines = createInterface({ input: stdin, output: discardedEcho, terminal: stdin.isTTY });
  if (stdin.isTTY) stderr.write('Password: ');
  const firstLine = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (stdin.isTTY) stderr.write('\n');
  return firstLine.done ? '' : firstLine.value;
}
