import type { UseMutationResult } from '@tanstack/react-query';
import { moveDevice, moveSection, moveTag } from '../../protocol/generated';
import { usePlantMutation } from './usePlantMutation';

export interface ItemMove {
  readonly type: 'section' | 'device' | 'tag';
  readonly id: string;
  readonly index: number;
}

export function useMoveItem(): UseMutationResult<unknown, Error, ItemMove> {
  return usePlantMutation<ItemMove>((client, { type, id, index }) => {
    const request = { client, body: { index } };
    switch (type) {
      case 'section':
        return moveSection({ ...request, path: { sectionId: id } });
      case 'device':
        return moveDevice({ ...request, path: { deviceId: id } });
      case 'tag':
        return moveTag({ ...request, path: { tagId: id } });
    }
  });
}
