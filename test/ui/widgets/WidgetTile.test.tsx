import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { WidgetTile } from '../../../src/ui/widgets/WidgetTile';
import { buildAlarm, buildReading, buildTag, buildWidget } from '../../fakes/builders';
import { FakeBackend } from '../../fakes/FakeBackend';
import { advanceTime, renderInSite } from '../../support/renderApp';

test('one reading re-renders one tile', async () => {
  const tags = Array.from({ length: 20 }, (_, index) => buildTag({ id: `tag-${index}` }));
  const renderedTagIds: string[] = [];
  const tiles = tags.map(({ id }) => (
    <Profiler key={id} id={id} onRender={(tagId) => renderedTagIds.push(tagId)}>
      <WidgetTile widget={buildWidget({ tagIds: [id] })} />
    </Profiler>
  ));
  const readings = tags.map(({ id }) => buildReading({ tagId: id }));
  const { backend } = await renderInSite(<>{tiles}</>, { backend: new FakeBackend({ tags, readings }) });
  renderedTagIds.length = 0;

  act(() => backend.socket.replayReadings({ tagId: 'tag-7', value: 6.3 }));

  expect(screen.getByText('6.3')).toBeOnTheScreen();
  expect(renderedTagIds).toEqual(['tag-7']);
});

test('a tile becomes stale 60 s after its last reading', async () => {
  const { backend } = await renderInSite(<WidgetTile widget={buildWidget()} />);
  act(() => backend.socket.replayReadings({ value: 6.3 }));

  await advanceTime(62_000);

  expect(screen.getByText('Stale · 1 min ago')).toBeOnTheScreen();
});

test('a tile labels a reading of bad quality', async () => {
  const { backend } = await renderInSite(<WidgetTile widget={buildWidget()} />);

  act(() => backend.socket.replayReadings({ value: null, quality: 'bad' }));

  expect(screen.getByText('Bad quality · 1 s ago')).toBeOnTheScreen();
});

test('a reading of bad quality becomes stale too after 60 s', async () => {
  const { backend } = await renderInSite(<WidgetTile widget={buildWidget()} />);
  act(() => backend.socket.replayReadings({ value: null, quality: 'bad' }));

  await advanceTime(62_000);

  expect(screen.getByText('Bad, stale · 1 min ago')).toBeOnTheScreen();
});

test('the accessible name of a tile includes its most severe alarm', async () => {
  const alarms = [buildAlarm(), buildAlarm({ id: 'alarm-2', level: 'HH', severity: 'critical' })];
  const { backend } = await renderInSite(<WidgetTile widget={buildWidget()} onOpenTag={jest.fn()} />, {
    backend: new FakeBackend({ alarms }),
  });

  act(() => backend.socket.replayReadings({ value: 7.2 }));

  expect(screen.getByRole('button')).toHaveAccessibleName(
    'Outlet pressure, 7.2 bar, Critical alarm, High-high, Good, 1 s ago',
  );
});

test('a lamp without a reading shows neither state', async () => {
  const tags = [buildTag({ dataType: 'bool', kind: 'runCommand' })];

  await renderInSite(<WidgetTile widget={buildWidget({ type: 'lamp' })} />, {
    backend: new FakeBackend({ tags }),
  });

  expect(screen.getByText('No reading yet')).toBeOnTheScreen();
  expect(screen.queryByText(/Running|Stopped/)).toBeNull();
});

describe('a flow', () => {
  const flow = buildWidget({
    type: 'flow',
    tagIds: ['tag-1', 'tag-2'],
    stages: [
      { symbols: [{ shape: 'gauge', tagId: 'tag-1', label: 'Outlet' }] },
      { symbols: [{ shape: 'tank', tagId: 'tag-2', label: 'Reservoir' }] },
    ],
  });
  const createBackend = () => new FakeBackend({ tags: [buildTag(), buildTag({ id: 'tag-2' })] });

  test('opens the tag of the pressed symbol', async () => {
    const onOpenTag = jest.fn();
    await renderInSite(<WidgetTile widget={flow} onOpenTag={onOpenTag} />, { backend: createBackend() });

    fireEvent.press(screen.getByRole('button', { name: /^Reservoir/ }));

    expect(onOpenTag).toHaveBeenCalledWith('tag-2');
  });

  test('shows the worst quality of its symbols', async () => {
    const { backend } = await renderInSite(<WidgetTile widget={flow} />, { backend: createBackend() });

    act(() => backend.socket.replayReadings({ tagId: 'tag-1' }, { tagId: 'tag-2', quality: 'bad' }));

    expect(screen.getByText('Bad quality · 1 s ago')).toBeOnTheScreen();
  });

  test('is not labelled good while a symbol has no reading', async () => {
    const { backend } = await renderInSite(<WidgetTile widget={flow} />, { backend: createBackend() });

    act(() => backend.socket.replayReadings({ tagId: 'tag-1' }));

    expect(screen.getByText('Some readings missing')).toBeOnTheScreen();
  });
});

describe('a run command with a feedback tag', () => {
  const tags = [
    buildTag({ dataType: 'bool', kind: 'runCommand', options: { feedbackTagId: 'tag-2' } }),
    buildTag({ id: 'tag-2', name: 'Contactor', dataType: 'bool' }),
  ];
  const stages = [{ symbols: [{ shape: 'pump' as const, tagId: 'tag-1', label: 'P-101' }] }];

  test.each(['lamp', 'flow'] as const)(
    'a %s shows Stopped while only the command bit is on',
    async (type) => {
      const readings = [buildReading({ value: true }), buildReading({ tagId: 'tag-2', value: false })];

      await renderInSite(<WidgetTile widget={buildWidget({ type, stages })} />, {
        backend: new FakeBackend({ tags, readings }),
      });

      expect(screen.getByText('Stopped')).toBeOnTheScreen();
    },
  );

  test('a lamp shows neither state while the feedback has no reading', async () => {
    await renderInSite(<WidgetTile widget={buildWidget({ type: 'lamp' })} />, {
      backend: new FakeBackend({ tags, readings: [buildReading({ value: true })] }),
    });

    expect(screen.queryByText(/Running|Stopped/)).toBeNull();
  });
});
