import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { DEVICE_REQUEST_TIMEOUT_MS } from '../../config/timeouts';
import { type BrowsedNode, browseNodes, createTag, type DataType, type Tag } from '../../protocol/generated';
import { useSiteTree } from '../site/siteHooks';
import { useServices } from '../useServices';
import { MAX_NAME_LENGTH } from './formSchemas';
import { usePlantMutation } from './usePlantMutation';

const SUFFIX_LENGTH = 5;

interface SelectedNode {
  readonly address: string;
  readonly name: string;
  readonly parentName: string | undefined;
  readonly dataType: DataType;
}

export interface NodeBrowser {
  /** From the root to the open node. */
  readonly path: readonly BrowsedNode[];
  readonly setPath: (path: readonly BrowsedNode[]) => void;
  readonly children: UseQueryResult<BrowsedNode[]>;
  readonly existingAddresses: ReadonlySet<Tag['address']>;
  readonly selection: readonly SelectedNode[];
  readonly toggleNode: (node: BrowsedNode) => void;
  readonly addTags: UseMutationResult<number, Error, void>;
}

/** Two pumps often both have a "Speed": the second becomes "Pump 2 Speed". `takenNames` is in lower case. */
export function chooseTagName(
  { name, parentName }: Pick<SelectedNode, 'name' | 'parentName'>,
  takenNames: ReadonlySet<string>,
): string {
  const truncateName = (text: string): string => text.slice(0, MAX_NAME_LENGTH - SUFFIX_LENGTH).trim();
  const qualifiedName = truncateName(`${parentName ?? ''} ${name}`);
  let candidate = truncateName(name);
  for (let number = 1; takenNames.has(candidate.toLowerCase()); number += 1) {
    candidate = number === 1 ? qualifiedName : `${qualifiedName} ${number}`;
  }
  return candidate;
}

export function useNodeBrowser(deviceId: string, onAdded: (tagCount: number) => void): NodeBrowser {
  const { apiClient } = useServices();
  const siteTags = useSiteTree().tree?.tags;
  const tags = useMemo(
    () => siteTags?.filter((tag) => tag.deviceId === deviceId) ?? [],
    [siteTags, deviceId],
  );
  const existingAddresses = useMemo(() => new Set(tags.map((tag) => tag.address)), [tags]);
  const [path, setPath] = useState<readonly BrowsedNode[]>([]);
  const [selection, setSelection] = useState<readonly SelectedNode[]>([]);
  const parent = path[path.length - 1];

  const children = useQuery({
    queryKey: ['nodes', deviceId, parent?.address],
    queryFn: async ({ signal }) => {
      const request = { client: apiClient, path: { deviceId }, query: { parentAddress: parent?.address } };
      return (await browseNodes({ ...request, signal, timeout: DEVICE_REQUEST_TIMEOUT_MS })).data.items;
    },
  });

  const deselectNode = (address: string): void =>
    setSelection((nodes) => nodes.filter((node) => node.address !== address));
  const toggleNode = ({ address, name, dataType }: BrowsedNode): void => {
    if (selection.some((node) => node.address === address)) deselectNode(address);
    else if (dataType) setSelection([...selection, { address, name, dataType, parentName: parent?.name }]);
  };

  const addTags = usePlantMutation(async (client) => {
    const takenNames = new Set(tags.map((tag) => tag.name.toLowerCase()));
    for (const node of selection) {
      const name = chooseTagName(node, takenNames);
      await createTag({
        client,
        path: { deviceId },
        body: { name, address: node.address, dataType: node.dataType },
      });
      takenNames.add(name.toLowerCase());
      // After a failure, only the nodes that were not added stay selected.
      deselectNode(node.address);
    }
    return selection.length;
  }, onAdded);

  return { path, setPath, children, existingAddresses, selection, toggleNode, addTags };
}
