import { act, fireEvent, screen } from '@testing-library/react-native';
import { listTrends, previewThresholds, type Tag } from '../../../src/protocol/generated';
import { Sparkline } from '../../../src/ui/charts/Sparkline';
import { TagTrend } from '../../../src/ui/charts/TagTrend';
import { ThresholdPreview } from '../../../src/ui/charts/ThresholdPreview';
import { buildTag } from '../../fakes/builders';
import { FakeBackend } from '../../fakes/FakeBackend';
import { createLostResponse } from '../../fakes/FakeHttpServer';
import { buildTrend } from '../../fakes/historyBuilders';
import { advanceTime, renderInSite } from '../../support/renderApp';

function createBackend(means: (number | null)[], tags: Tag[] = [buildTag()]) {
  const backend = new FakeBackend({ tags });
  backend.http.setHandler(listTrends, ({ query }) => ({
    items: (query.get('tagIds') ?? '').split(',').map((tagId) => buildTrend(means, { tagId })),
    nextCursor: null,
  }));
  return backend;
}

function getChartValue() {
  return screen.getByRole('adjustable').props['aria-valuetext'] as string;
}

describe('TagTrend', () => {
  test('loads the range that is chosen', async () => {
    const { backend } = await renderInSite(<TagTrend tagId="tag-1" />, { backend: createBackend([4]) });

    fireEvent.press(screen.getByRole('radio', { name: '7 d' }));

    expect(await screen.findByRole('adjustable', { name: 'Outlet pressure, last 7 d' })).toBeOnTheScreen();
    expect(backend.http.getRequests(listTrends).map(({ query }) => query.get('range'))).toEqual(['1h', '7d']);
  });

  test('says so when the range has no data', async () => {
    await renderInSite(<TagTrend tagId="tag-1" />, { backend: createBackend([null, null]) });

    expect(await screen.findByText('No data in this range')).toBeOnTheScreen();
  });

  test('continues with the live readings, and keeps their peak', async () => {
    const { backend } = await renderInSite(<TagTrend tagId="tag-1" />, { backend: createBackend([4, 4]) });
    await screen.findByRole('adjustable');

    for (const value of [9, 5]) {
      await advanceTime(1000);
      act(() => backend.socket.replayReadings({ value }));
    }

    expect(getChartValue()).toMatch(/^5 bar/);
    expect(screen.getByText('Max 9')).toBeOnTheScreen();
  });

  test('does not draw a live reading of bad quality', async () => {
    const { backend } = await renderInSite(<TagTrend tagId="tag-1" />, { backend: createBackend([4, 4]) });
    await screen.findByRole('adjustable');

    act(() => backend.socket.replayReadings({ value: 999, quality: 'bad' }));

    expect(getChartValue()).toMatch(/^No data/);
    expect(screen.getByText('Max 4')).toBeOnTheScreen();
  });

  test('lets a screen reader move the cursor', async () => {
    await renderInSite(<TagTrend tagId="tag-1" />, { backend: createBackend([3, 4.5, 6]) });

    fireEvent(await screen.findByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByText(/^4\.5 bar · \d\d:\d\d$/)).toBeOnTheScreen();
  });

  test('gives the share of time in each state for a bool', async () => {
    const pump = buildTag({ dataType: 'bool', kind: 'runCommand' });

    await renderInSite(<TagTrend tagId="tag-1" />, { backend: createBackend([0.25], [pump]) });

    expect(await screen.findByText('Running 25 %')).toBeOnTheScreen();
    expect(screen.getByText('Stopped 75 %')).toBeOnTheScreen();
  });

  test('shows the saved hour after a cold start offline', async () => {
    const { adapters, backend, services } = await renderInSite(<TagTrend tagId="tag-1" />, {
      backend: createBackend([4.5]),
    });
    await screen.findByRole('adjustable');
    services.siteCache.persistSite();
    await advanceTime(1000);
    screen.unmount();
    adapters.network.setConnected(false);

    await renderInSite(<TagTrend tagId="tag-1" />, { adapters, backend });

    expect(await screen.findByText('Average 4.5')).toBeOnTheScreen();
  });

  test('loads on Retry after a failure', async () => {
    const backend = new FakeBackend({ tags: [buildTag()] });
    backend.http.setHandler(listTrends, () => Promise.reject(createLostResponse()));
    await renderInSite(<TagTrend tagId="tag-1" />, { backend });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    backend.http.setHandler(listTrends, () => ({ items: [buildTrend([4])], nextCursor: null }));

    fireEvent.press(retryButton);

    expect(await screen.findByRole('adjustable')).toBeOnTheScreen();
  });
});

test('60 sparklines share two requests, at first and on each refresh', async () => {
  const tags = Array.from({ length: 60 }, (_, index) => buildTag({ id: `tag-${index}` }));
  const sparklines = tags.map(({ id }) => <Sparkline key={id} tagId={id} isStale={false} />);
  const { backend } = await renderInSite(<>{sparklines}</>, { backend: createBackend([4], tags) });

  await advanceTime(61_000);

  const tagCounts = backend.http
    .getRequests(listTrends)
    .map(({ query }) => query.get('tagIds')?.split(',').length);
  expect(tagCounts).toEqual([50, 10, 50, 10]);
});

test('the threshold preview says how many alarms the limits would raise', async () => {
  const backend = createBackend([4]);
  backend.http.setHandler(previewThresholds, () => ({ alarmCount: 2 }));
  const limit = { level: 'H', limit: 6, deadband: 0.2 } as const;

  await renderInSite(<ThresholdPreview tagId="tag-1" thresholds={[{ ...limit, severity: 'warning' }]} />, {
    backend,
  });

  expect(await screen.findByText('Would raise 2 alarms')).toBeOnTheScreen();
  expect(backend.http.getRequests(previewThresholds)).toMatchObject([{ body: { thresholds: [limit] } }]);
});
