// `npm run dev`: starts the development server, then Expo. When either exits, the other is stopped.
import { fork, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';

if (!existsSync('server/node_modules')) {
  console.error('The server’s packages are missing. Run "npm ci --prefix server".');
  process.exit(1);
}

const isLan = process.argv.includes('--lan');
const children = [];
let isStopping = false;

function stopChildren() {
  isStopping = true;
  for (const child of children) child.kill('SIGTERM');
}

function superviseChild(child) {
  children.push(child);
  return child.on('exit', (exitCode) => {
    if (!isStopping) process.exitCode = exitCode ?? 1;
    stopChildren();
  });
}

function startExpo({ serverAddress }) {
  if (isStopping) return;
  const expoPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  superviseChild(
    spawn(process.execPath, [expoPath, 'start', 'dev', isLan ? '--lan' : '--localhost'], {
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_SERVER_ADDRESS: serverAddress, EXPO_NO_TELEMETRY: '1' },
    }),
  );
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopChildren);

superviseChild(
  fork('dev/main.ts', process.argv.slice(2), {
    cwd: 'server',
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  }),
).once('message', startExpo);
