import { useShallow } from 'zustand/react/shallow';

import { useConnection } from '../connection/useConnection';
import { useLiveReadings } from '../live/useLiveReading';
import { useSiteState } from '../site/siteHooks';
import { createTagDisplay, type TagDisplay } from './tagDisplay';

/** One entry for each of `tagIds`, undefined for a deleted tag. Only changes to these tags cause a render. */
export function useTagDisplays(tagIds: readonly string[]): (TagDisplay | undefined)[] {
  const { isOffline } = useConnection();
  const readings = useLiveReadings(tagIds);
  const tags = useSiteState(useShallow((state) => tagIds.map((tagId) => state.tagsById.get(tagId))));
  const alarms = useSiteState(
    useShallow((state) => tagIds.flatMap((tagId) => state.alarmsByTagId.get(tagId) ?? [])),
  );
  return tags.map(
    (tag, index) =>
      tag &&
      createTagDisplay({
        tag,
        reading: readings[index] ?? null,
        alarms: alarms.filter(({ tagId }) => tagId === tag.id),
        isOffline,
      }),
  );
}

export function useTagDisplay(tagId: string | undefined): TagDisplay | undefined {
  return useTagDisplays(tagId === undefined ? [] : [tagId])[0];
}
