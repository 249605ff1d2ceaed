import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { SERVER_DIRECTORY } from './ServerProcess.js';

export function runCreateAdmin(
  databaseUrl: string,
  account: { email: string; name: string; password: string },
) {
  const result = promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/cli/createAdmin.ts', '--email', account.email, '--name', account.name],
    { cwd: SERVER_DIRECTORY, env: { PATH: process.env.PATH, DATABASE_URL: databaseUrl } },
  );
  result.child.stdin?.end(`${account.password}\n`);
  return result;
}
