import { PinVault } from '../../../src/app/pin/PinVault';
import { createFakeAdapters } from '../../fakes/fakeAdapters';
import { FakeBackend } from '../../fakes/FakeBackend';

const PIN = '402817';

async function createVault() {
  const adapters = createFakeAdapters(new FakeBackend());
  const vault = new PinVault(adapters, 'user-1');
  await vault.setPin(PIN);
  return { adapters, vault };
}

async function failAttempts(vault: PinVault, attemptCount: number): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) await vault.checkPin('000000');
}

test('stores a different hash each time for the same PIN', async () => {
  const { adapters, vault } = await createVault();
  const readHash = async () =>
    (await adapters.secureStorage.getItem('pin.user-1'))?.match(/"hash":"\w{64}"/)?.[0];
  const firstHash = await readHash();

  await vault.setPin(PIN);

  expect(await readHash()).not.toBe(firstHash);
});

test('another user of the phone has no PIN', async () => {
  const { adapters } = await createVault();

  expect(await new PinVault(adapters, 'user-2').readState()).toMatchObject({ status: 'unset' });
});

test('the attempt count survives a restart', async () => {
  const { adapters, vault } = await createVault();
  await failAttempts(vault, 3);

  const check = await new PinVault(adapters, 'user-1').checkPin('000000');

  expect(check).toEqual({ isCorrect: false, remainingAttemptCount: 1 });
});

test('the right PIN on the fifth attempt restores all attempts', async () => {
  const { vault } = await createVault();
  await failAttempts(vault, 4);

  await vault.checkPin(PIN);

  expect(await vault.checkPin('000000')).toEqual({ isCorrect: false, remainingAttemptCount: 4 });
});

test('the right PIN is refused after five wrong ones', async () => {
  const { vault } = await createVault();

  await failAttempts(vault, 5);

  expect(await vault.checkPin(PIN)).toEqual({ isCorrect: false, remainingAttemptCount: 0 });
});

test('a new PIN ends the lockout and keeps biometrics off', async () => {
  const { vault } = await createVault();
  await vault.setBiometricsEnabled(false);
  await failAttempts(vault, 5);

  await vault.setPin('918273');

  expect(await vault.readState()).toEqual({ status: 'ready', isBiometricsEnabled: false });
});

test('a corrupt record accepts no PIN', async () => {
  const { adapters, vault } = await createVault();

  await adapters.secureStorage.setItem('pin.user-1', '{');

  expect(await vault.checkPin(PIN)).toMatchObject({ isCorrect: false });
});
