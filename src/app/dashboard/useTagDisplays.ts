import { useShallow } from 'zustand/react/shallow';

import { useConnection } from '../connection/useConnection';
import { getStateTagId } from '../control/controlRules';
import { useLiveReadings } from '../live/useLiveReading';
import { useSiteState } from '../site/siteHooks';
import { createTagDisplay, type TagDisplay } from './tagDisplay';

/**
 * One entry for each of `tagIds`, undefined for a deleted tag. Only changes to these tags cause a render. A run
 * command with a feedback tag gets that tag's reading, so that a tripped machine is never displayed as running.
 */
export function useTagDisplays(tagIds: readonly string[]): (TagDisplay | undefined)[] {
  const { isOffline } = useConnection();
  const tags = useSiteState(useShallow((state) => tagIds.map((tagId) => state.tagsById.get(tagId))));
  const readings = useLiveReadings(
    tagIds.map((tagId, index) => (tags[index] ? getStateTagId(tags[index]) : tagId)),
  );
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
