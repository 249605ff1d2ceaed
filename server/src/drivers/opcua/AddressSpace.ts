import {
  AttributeIds,
  BrowseDirection,
  DataType,
  DataTypeIds,
  type DataValue,
  NodeId,
  ReferenceTypeIds,
  VariableIds,
} from 'node-opcua-client';
import { splitIntoChunks } from '../../runtime/collections.js';
import { DeviceError } from '../driver.js';
import { isSupportedDataType } from './dataValues.js';
import { type ResolvedNode, resolveNodeAddress } from './opcAddress.js';
import { describeStatus, UNKNOWN_NAMESPACE, UNSUPPORTED_TYPE } from './opcErrors.js';
import type { OpcSession } from './OpcSession.js';

/** Within the operation limits of small controllers. */
export const NODES_PER_REQUEST = 100;
const MAX_SUBTYPE_DEPTH = 10;

/** `problem` is a sentence for the user. */
type NodeType = { dataType: DataType; problem?: undefined } | { dataType?: undefined; problem: string };

/** Reads what a session's server declares about its nodes. */
export class AddressSpace {
  private namespaceUris: readonly string[] = [];
  private readonly builtInTypesById = new Map<string, DataType>();

  constructor(private readonly session: OpcSession) {}

  /** A running server can append namespaces, but renumbers them only when it restarts, which ends the session. */
  async loadNamespaces(): Promise<void> {
    const { value } = await this.readValue(`i=${VariableIds.Server_NamespaceArray}`);
    if (!Array.isArray(value.value)) throw new DeviceError('The OPC UA server didn’t list its namespaces.');
    this.namespaceUris = value.value as string[];
  }

  findNode(address: string): ResolvedNode | undefined {
    return resolveNodeAddress(address, this.namespaceUris);
  }

  requireNode(address: string): ResolvedNode {
    const node = this.findNode(address);
    if (!node) throw new DeviceError(UNKNOWN_NAMESPACE);
    return node;
  }

  readValue(nodeId: string, timeoutMs?: number): Promise<DataValue> {
    return this.session.sendRequest(
      (session) => session.read({ nodeId, attributeId: AttributeIds.Value }),
      timeoutMs,
    );
  }

  async requireDataType(nodeId: string): Promise<DataType> {
    const { dataType, problem } = (await this.readNodeTypes([nodeId])).get(nodeId) ?? {
      problem: UNSUPPORTED_TYPE,
    };
    if (dataType === undefined) throw new DeviceError(problem);
    return dataType;
  }

  async readNodeTypes(nodeIds: readonly string[]): Promise<Map<string, NodeType>> {
    const typesByNodeId = new Map<string, NodeType>();
    for (const chunk of splitIntoChunks(nodeIds, NODES_PER_REQUEST / 2)) {
      const nodesToRead = chunk.flatMap((nodeId) =>
        [AttributeIds.DataType, AttributeIds.ValueRank].map((attributeId) => ({ nodeId, attributeId })),
      );
      const results = await this.session.sendRequest((session) => session.read(nodesToRead));
      for (const [index, nodeId] of chunk.entries()) {
        typesByNodeId.set(nodeId, await this.classifyNode(results[2 * index], results[2 * index + 1]));
      }
    }
    return typesByNodeId;
  }

  private async classifyNode(declaredType?: DataValue, valueRank?: DataValue): Promise<NodeType> {
    if (declaredType?.statusCode.isBad()) return { problem: describeStatus(declaredType.statusCode) };
    const typeId: unknown = declaredType?.value.value;
    const rank: unknown = valueRank?.value.value;
    // A rank of 0 or more is an array.
    if (!(typeId instanceof NodeId) || (typeof rank === 'number' && rank >= 0))
      return { problem: UNSUPPORTED_TYPE };
    const dataType = this.builtInTypesById.get(typeId.toString()) ?? (await this.findBuiltInType(typeId, 0));
    this.builtInTypesById.set(typeId.toString(), dataType);
    return isSupportedDataType(dataType) ? { dataType } : { problem: UNSUPPORTED_TYPE };
  }

  /** The library's own function ignores the namespace, and so takes a vendor's `ns=3;i=11` for Double. */
  private async findBuiltInType(typeId: NodeId, depth: number): Promise<DataType> {
    const standardId = typeId.namespace === 0 ? Number(typeId.value) : Number.NaN;
    if (standardId === Number(DataTypeIds.Enumeration)) return DataType.Int32;
    if (standardId in DataType) return standardId;
    if (depth === MAX_SUBTYPE_DEPTH) return DataType.Null;
    const { references } = await this.session.sendRequest((session) =>
      session.browse({
        nodeId: typeId,
        browseDirection: BrowseDirection.Inverse,
        referenceTypeId: ReferenceTypeIds.HasSubtype,
      }),
    );
    const supertypeId = references?.[0]?.nodeId;
    return supertypeId ? this.findBuiltInType(supertypeId, depth + 1) : DataType.Null;
  }
}
