import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import { useConnection, useServices, useWatchlistTagIds } from '../../app';
import { useWatchlistUpdate } from '../../app/watchlist/useWatchlistUpdate';
import { getErrorMessage } from '../../protocol/apiErrors';
import { IconButton, showToast } from '../components';

interface WatchlistButtonProps {
  readonly tagId: string;
  /** Included in the accessible name, for a screen with several stars. */
  readonly tagName?: string;
}

export function WatchlistButton({ tagId, tagName }: WatchlistButtonProps): ReactElement {
  const { haptics } = useServices().adapters;
  const { isOnline } = useConnection();
  const isStored = useWatchlistTagIds().includes(tagId);
  const update = useWatchlistUpdate();
  const isWatched =
    update.isPending && update.variables.tagId === tagId ? update.variables.isWatched : isStored;
  const labelWords = isWatched ? ['Remove', tagName, 'from watchlist'] : ['Add', tagName, 'to watchlist'];

  const toggleStar = (): void => {
    if (update.isPending) return;
    haptics.signalSelection();
    update.mutate(
      { tagId, isWatched: !isWatched },
      { onError: (error) => showToast(getErrorMessage(error), 'error') },
    );
  };
  return (
    <IconButton
      icon={Star}
      label={labelWords.filter(Boolean).join(' ')}
      color={isWatched ? 'brand' : 'label'}
      isFilled={isWatched}
      isDisabled={!isOnline}
      onPress={toggleStar}
    />
  );
}
