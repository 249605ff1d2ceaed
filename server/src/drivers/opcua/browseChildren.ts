import {
  BrowseDirection,
  type BrowseResult,
  DataType,
  NodeClassMask,
  ObjectIds,
  type ReferenceDescription,
  ReferenceTypeIds,
  ResultMask,
} from 'node-opcua-client';
import type { DataType as TagDataType } from '../../telemetry/readingSchemas.js';
import { DeviceError } from '../driver.js';
import type { BrowsedNode } from '../inspectionSchemas.js';
import type { AddressSpace } from './AddressSpace.js';
import { describeStatus } from './opcErrors.js';
import type { OpcSession } from './OpcSession.js';

const MAX_CHILD_COUNT = 10_000;

async function listReferences(session: OpcSession, nodeId: string): Promise<ReferenceDescription[]> {
  let page: BrowseResult = await session.sendRequest((client) =>
    client.browse({
      nodeId,
      browseDirection: BrowseDirection.Forward,
      referenceTypeId: ReferenceTypeIds.HierarchicalReferences,
      includeSubtypes: true,
      nodeClassMask: NodeClassMask.Object | NodeClassMask.Variable,
      resultMask: ResultMask.BrowseName | ResultMask.DisplayName,
    }),
  );
  if (page.statusCode.isBad()) throw new DeviceError(describeStatus(page.statusCode));

  let references = page.references ?? [];
  while (page.continuationPoint?.length && page.references?.length) {
    const { continuationPoint } = page;
    const isReleasing = references.length >= MAX_CHILD_COUNT;
    page = await session.sendRequest((client) => client.browseNext(continuationPoint, isReleasing));
    references = references.concat(page.references ?? []);
    if (isReleasing) break;
  }
  return references.slice(0, MAX_CHILD_COUNT);
}

function convertToTagDataType(dataType: DataType | undefined): TagDataType | null {
  if (dataType === undefined) return null;
  return dataType === DataType.Boolean ? 'bool' : 'number';
}

/** The children of `parentAddress`, or of the server's Objects node. */
export async function browseChildren(
  session: OpcSession,
  addressSpace: AddressSpace,
  parentAddress = `i=${ObjectIds.ObjectsFolder}`,
): Promise<BrowsedNode[]> {
  const references = await listReferences(session, addressSpace.requireNode(parentAddress).nodeId);
  const children = references.flatMap((reference) => {
    const node = addressSpace.findNode(reference.nodeId.toString());
    return node ? [{ ...node, reference }] : [];
  });
  const typesByNodeId = await addressSpace.readNodeTypes(children.map(({ nodeId }) => nodeId));

  // A node appears once for each reference to it.
  const nodesByAddress = new Map<string, BrowsedNode>();
  for (const { nodeId, stableAddress: address, reference } of children) {
    const dataType = convertToTagDataType(typesByNodeId.get(nodeId)?.dataType);
    const name = reference.displayName.text || reference.browseName.name || address;
    // Servers expose the members of a structure or an array as its children.
    nodesByAddress.set(address, { address, name, dataType, hasChildren: dataType === null });
  }
  return [...nodesByAddress.values()];
}
