import { runCommand } from '../src/cli/runCommand.js';
import { SIMULATION_PATH } from './simulationRoutes.js';

await runCommand(async () => {
  const response = await fetch(`http://127.0.0.1:${process.env.PORT || 4000}${SIMULATION_PATH}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(process.argv.slice(2)),
  }).catch(() => {
    throw new Error('The development server is not running. Start it with "npm run dev".');
  });
  const text = await response.text();
  if (!response.ok) throw new Error(text);
  console.log(text);
});
