import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';
import { useLiveReading } from '../../../src/app';
import { getSiteTree } from '../../../src/protocol/generated';
import { buildReading, buildTag } from '../../fakes/builders';
import { FakeBackend } from '../../fakes/FakeBackend';
import { advanceTime, renderInSite } from '../../support/renderApp';

const HOUR_MS = 3_600_000;

function ReadingText({ tagId = 'tag-1' }: { readonly tagId?: string }) {
  const reading = useLiveReading(tagId);
  return <Text>{reading ? `${String(reading.value)} ${reading.quality}` : 'none'}</Text>;
}

test('subscribes the socket to the tags on screen only', async () => {
  const backend = new FakeBackend({ tags: [buildTag(), buildTag({ id: 'tag-2' })] });

  await renderInSite(<ReadingText tagId="tag-2" />, { backend });

  expect(backend.socket.getSubscription()?.tagIds).toEqual(['tag-2']);
});

test('a reading re-renders only the component of its tag', async () => {
  const onOtherRender = jest.fn();
  const { backend } = await renderInSite(
    <>
      <ReadingText />
      <Profiler id="other" onRender={onOtherRender}>
        <ReadingText tagId="tag-2" />
      </Profiler>
    </>,
  );
  onOtherRender.mockClear();

  act(() => backend.socket.replayReadings({ value: 6.3 }));

  expect(screen.getByText('6.3 good')).toBeOnTheScreen();
  expect(onOtherRender).not.toHaveBeenCalled();
});

test.each([
  ['correct', 0],
  ['three hours fast', -3 * HOUR_MS],
  ['three hours slow', 3 * HOUR_MS],
])('a value turns stale after 60 s when the phone’s clock is %s', async (_description, clockOffsetMs) => {
  const backend = new FakeBackend();
  backend.socket.clockOffsetMs = clockOffsetMs;
  await renderInSite(<ReadingText />, { backend });
  act(() => backend.socket.replayReadings({ value: 6.3 }));

  await advanceTime(59_000);
  expect(screen.getByText('6.3 good')).toBeOnTheScreen();
  await advanceTime(3000);

  expect(screen.getByText('6.3 stale')).toBeOnTheScreen();
});

test('a value still turns stale when the phone’s clock is set back offline', async () => {
  const { backend, adapters } = await renderInSite(<ReadingText />);
  act(() => backend.socket.replayReadings({ value: 6.3 }));
  act(() => adapters.network.setConnected(false));

  jest.setSystemTime(Date.now() - HOUR_MS);
  await advanceTime(62_000);

  expect(screen.getByText('6.3 stale')).toBeOnTheScreen();
});

test('a tag with a longer stale timeout stays good past 60 s', async () => {
  const backend = new FakeBackend({ tags: [buildTag({ staleTimeoutSeconds: 360 })] });
  await renderInSite(<ReadingText />, { backend });
  act(() => backend.socket.replayReadings({ value: 22.6 }));

  await advanceTime(300_000);

  expect(screen.getByText('22.6 good')).toBeOnTheScreen();
});

test('an older reading in an HTTP response does not replace the socket’s', async () => {
  const { backend, services } = await renderInSite(<ReadingText />);
  const tags = [buildTag({ latestReading: buildReading({ value: 1 }) })];
  backend.http.setHandler(getSiteTree, () => ({ sections: [], devices: [], tags }));
  await advanceTime(1000);
  act(() => backend.socket.replayReadings({ value: 2 }));

  await act(() => services.siteCache.reload());

  expect(screen.getByText('2 good')).toBeOnTheScreen();
});

test('the value of a tag whose address has changed is dropped', async () => {
  const { backend, services } = await renderInSite(<ReadingText />);
  act(() => backend.socket.replayReadings({ value: 6.3 }));
  backend.data.readings = [];
  backend.data.tags = [buildTag({ address: '40011', version: 2 })];

  await act(() => services.siteCache.reload());

  expect(screen.getByText('none')).toBeOnTheScreen();
});
