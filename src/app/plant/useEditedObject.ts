import { useState } from 'react';
import { useServices } from '../useServices';

interface EditedObject<Entity> {
  /** The object as it was when editing began. Its version lets the server detect another user's edit. */
  readonly original: Entity | undefined;
  /** Starts again from the object's current state. */
  readonly loadLatest: () => void;
}

export function useEditedObject<Entity>(current: Entity | undefined): EditedObject<Entity> {
  const { siteCache } = useServices();
  const [snapshot, setSnapshot] = useState<{ entity: Entity | undefined } | null>({ entity: current });
  if (snapshot === null) setSnapshot({ entity: current });
  return {
    original: snapshot ? snapshot.entity : current,
    loadLatest: () => void siteCache.reload().then(() => setSnapshot(null)),
  };
}
