import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import { useCallback, type ReactElement } from 'react';

import { useConnection, useWatchlistTagIds } from '../../../app';
import { useWatchlistUpdate } from '../../../app/watchlist/useWatchlistUpdate';
import { getErrorMessage } from '../../../protocol/apiErrors';
import type { Tag } from '../../../protocol/generated';
import {
  MessageView,
  PageBody,
  RaisedButton,
  showToast,
  useDisclosure,
  useListPadding,
  VirtualList,
} from '../../components';
import { TagPickerSheet } from '../../tags/TagPicker';
import { useOpenTag } from '../../tags/useOpenTag';
import { useSiteRefreshControl } from '../dashboard/useSiteRefreshControl';
import { WatchlistTile } from './WatchlistTile';

export function WatchlistScreen(): ReactElement {
  const tagIds = useWatchlistTagIds();
  const { isOnline } = useConnection();
  const update = useWatchlistUpdate();
  const picker = useDisclosure();
  const refreshControl = useSiteRefreshControl();
  const listPadding = useListPadding();
  const openTag = useOpenTag();
  const isUnwatched = useCallback(({ id }: Tag) => !tagIds.includes(id), [tagIds]);

  const addTag = (tagId: string): void => {
    update.mutate(
      { tagId, isWatched: true },
      { onError: (error) => showToast(getErrorMessage(error), 'error') },
    );
  };
  const addAction = {
    label: 'Add a tag',
    icon: Plus,
    isBusy: update.isPending,
    isDisabled: !isOnline,
    onPress: picker.open,
  };

  return (
    <PageBody isScrollable={tagIds.length === 0} refreshControl={refreshControl}>
      {tagIds.length === 0 ? (
        <MessageView
          kind="empty"
          icon={Star}
          title="Nothing starred yet"
          message="Star a tag to keep it at hand. Only you see your watchlist."
          action={addAction}
        />
      ) : (
        <VirtualList
          data={tagIds}
          keyExtractor={(tagId) => tagId}
          renderItem={({ item }) => <WatchlistTile tagId={item} onOpenTag={openTag} />}
          ListFooterComponent={<RaisedButton {...addAction} variant="secondary" />}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
          contentContainerStyle={listPadding}
        />
      )}
      <TagPickerSheet
        isOpen={picker.isOpen && isOnline}
        title="Add to watchlist"
        emptyText="There are no more tags to add."
        isSelectable={isUnwatched}
        value={null}
        onChange={addTag}
        onClose={picker.close}
      />
    </PageBody>
  );
}
