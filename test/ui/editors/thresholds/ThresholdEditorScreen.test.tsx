import { act, fireEvent, screen } from '@testing-library/react-native';
import { getNotifyPref, setNotifyPref, setThresholds, type Tag } from '../../../../src/protocol/generated';
import { buildTag, ENGINEER_PERMISSIONS, OPERATOR_PERMISSIONS } from '../../../fakes/builders';
import { FakeBackend } from '../../../fakes/FakeBackend';
import { createRefusal } from '../../../fakes/FakeHttpServer';
import { advanceTime, renderApp } from '../../../support/renderApp';
import { pressControl } from '../../../support/userActions';

const HIGH = { level: 'H', limit: 6, deadband: 0.2, severity: 'warning', delaySeconds: 0 } as const;
const HIGH_HIGH = { ...HIGH, level: 'HH', limit: 7, severity: 'critical' } as const;

async function renderEditor(overrides: Partial<Tag> = {}) {
  const thresholds = [HIGH, HIGH_HIGH].map((threshold) => ({
    ...threshold,
    id: threshold.level,
    tagId: 'tag-1',
  }));
  const tag = buildTag({ thresholds, version: 3, permissions: ENGINEER_PERMISSIONS, ...overrides });
  const backend = new FakeBackend({ tags: [tag] });
  const owner = { userId: backend.data.user.id, tagId: 'tag-1' };
  backend.http.setHandler(getNotifyPref, () => ({ ...owner, enabled: true, above: null, below: 2 }));
  backend.http.setHandler(setNotifyPref, ({ body }) => ({ ...owner, ...body }));
  backend.http.setHandler(setThresholds, () => tag);
  const app = await renderApp({
    backend,
    route: { name: 'ThresholdEditor', params: { siteId: 'site-1', tagId: tag.id } },
  });
  await advanceTime(100);
  return app;
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(100);
}

describe('the Threshold editor', () => {
  test('blocks saving while High-high is below High', async () => {
    await renderEditor();

    await typeText('High-high limit', '5');

    expect(screen.getByText('High-high must be above High (6 bar)')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('removes the ordering error when the other limit is corrected', async () => {
    await renderEditor();
    await typeText('High-high limit', '5');

    await typeText('High limit', '4');

    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  test('shows a deadband error although the deadband field is collapsed', async () => {
    await renderEditor();

    await typeText('High limit', '6.8');

    expect(screen.getAllByText(/^The deadband must be less than 0.2 bar/)).toHaveLength(2);
  });

  test('saves a limit typed with a decimal comma, with the version that editing began from', async () => {
    const { backend } = await renderEditor();

    await typeText('High limit', '5,5');
    await pressControl('button', 'Save');

    expect(backend.http.getRequests(setThresholds)).toMatchObject([
      { body: { thresholds: [{ ...HIGH, limit: 5.5 }, HIGH_HIGH], version: 3 } },
    ]);
    expect(backend.http.getRequests(setNotifyPref)).toEqual([]);
  });

  test('leaves out a level that is switched off, whatever its text', async () => {
    const { backend } = await renderEditor();
    await typeText('High limit', '40abc');

    await pressControl('switch', 'High alarm');
    await pressControl('button', 'Save');

    expect(backend.http.getRequests(setThresholds)).toMatchObject([{ body: { thresholds: [HIGH_HIGH] } }]);
  });

  test('puts the server’s error on the level that it names', async () => {
    const { backend } = await renderEditor();
    backend.http.setHandler(setThresholds, () => {
      throw createRefusal(400, 'invalid', 'Check the limits.', {
        'thresholds.1.limit': 'That is too large.',
      });
    });

    await typeText('High-high limit', '9');
    await pressControl('button', 'Save');

    expect(screen.getByText('That is too large.')).toBeOnTheScreen();
  });

  test('keeps the typed text after another user’s edit', async () => {
    const { backend } = await renderEditor();
    backend.http.setHandler(setThresholds, () => {
      throw createRefusal(409, 'versionConflict', 'Someone else changed this tag.');
    });

    await typeText('High-high limit', '9');
    await pressControl('button', 'Save');

    expect(screen.getByText(/Someone else changed this tag/)).toBeOnTheScreen();
    expect(screen.getByLabelText('High-high limit')).toHaveDisplayValue('9');
  });

  test('shows an operator the plant’s limits as text', async () => {
    await renderEditor({ permissions: OPERATOR_PERMISSIONS });

    expect(screen.getByText('6 bar')).toBeOnTheScreen();
    expect(screen.queryByLabelText('High limit')).toBeNull();
  });

  test('lets an operator save their own settings', async () => {
    const { backend } = await renderEditor({ permissions: OPERATOR_PERMISSIONS });

    await typeText('Tell me above', '5');
    await pressControl('button', 'Save');

    expect(backend.http.getRequests(setNotifyPref)).toMatchObject([
      { body: { enabled: true, above: 5, below: 2 } },
    ]);
    expect(backend.http.getRequests(setThresholds)).toEqual([]);
  });

  test('saves a state rule for a bool tag', async () => {
    const { backend } = await renderEditor({
      dataType: 'bool',
      thresholds: [],
      options: { falseLabel: 'Tripped' },
    });

    await pressControl('switch', 'Alarm on a state');
    await pressControl('radio', 'Tripped');
    await pressControl('button', 'Save');

    expect(backend.http.getRequests(setThresholds)).toMatchObject([
      { body: { thresholds: [], alarmRule: { kind: 'state', alarmValue: false } } },
    ]);
  });

  test('disables the form while offline', async () => {
    const { adapters } = await renderEditor();

    act(() => adapters.network.setConnected(false));

    expect(screen.getByLabelText('High limit')).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
