import { fireEvent, screen } from '@testing-library/react-native';

import { addToWatchlist } from '../../../src/protocol/generated';
import { WatchlistButton } from '../../../src/ui/tags/WatchlistButton';
import { createRefusal } from '../../fakes/FakeHttpServer';
import { advanceTime, renderInSite } from '../../support/renderApp';

test('the star is filled once the server has stored the tag', async () => {
  const { backend } = await renderInSite(<WatchlistButton tagId="tag-1" />);
  backend.http.setHandler(addToWatchlist, ({ path }) => void backend.data.watchlistTagIds.push(path.tagId));

  fireEvent.press(screen.getByRole('button', { name: 'Add to watchlist' }));
  await advanceTime(100);

  expect(screen.getByRole('button', { name: 'Remove from watchlist' })).toBeOnTheScreen();
});

test('a refusal restores the star and shows the reason', async () => {
  const { backend } = await renderInSite(<WatchlistButton tagId="tag-1" />);
  backend.http.setHandler(addToWatchlist, () => {
    throw createRefusal(409, 'limitReached', 'Your watchlist is full.');
  });

  fireEvent.press(screen.getByRole('button', { name: 'Add to watchlist' }));
  await advanceTime(100);

  expect(screen.getByRole('button', { name: 'Add to watchlist' })).toBeOnTheScreen();
  expect(screen.getByText('Your watchlist is full.')).toBeOnTheScreen();
});
