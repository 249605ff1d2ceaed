import type { FlowSymbol } from '../../protocol/generated';

export interface SymbolState {
  readonly shape: FlowSymbol['shape'];
  /** Null unless the reading is good. */
  readonly value: number | boolean | null;
}

export interface StageState {
  /** Whether the pipe that enters and the pipe that leaves the stage carry flow. */
  readonly hasInflow: boolean;
  readonly hasOutflow: boolean;
  /** For each symbol, whether it lets flow pass. */
  readonly passableBranches: readonly boolean[];
}

type Stage = readonly SymbolState[];

const ACTUATOR_SHAPES: readonly FlowSymbol['shape'][] = ['pump', 'valve', 'motor'];

/** A number, such as a speed or a valve position, is on above zero. */
export function isValueOn(value: number | boolean | null): boolean {
  return Number(value) > 0;
}

function isActuator({ shape }: SymbolState): boolean {
  return ACTUATOR_SHAPES.includes(shape);
}

function isPassable(symbol: SymbolState): boolean {
  return !isActuator(symbol) || isValueOn(symbol.value);
}

function isStorage(stage: Stage): boolean {
  return stage.every(({ shape }) => shape === 'tank');
}

/** A stopped pump or a closed valve blocks its segment; an unknown state is never drawn as flow. */
function hasFlow(segment: readonly Stage[]): boolean {
  return segment.some((stage) => stage.some(isActuator)) && segment.every((stage) => stage.some(isPassable));
}

/** Tanks divide the line into segments that carry flow independently. */
export function computeStageStates(stages: readonly Stage[]): StageState[] {
  const storageIndexes = stages.flatMap((stage, index) => (isStorage(stage) ? [index] : []));
  const hasFlowAt = (position: number): boolean => {
    const startIndex = Math.max(-1, ...storageIndexes.filter((index) => index < position)) + 1;
    const endIndex = Math.min(stages.length, ...storageIndexes.filter((index) => index > position));
    return hasFlow(stages.slice(startIndex, endIndex));
  };
  return stages.map((stage, index) => ({
    hasInflow: hasFlowAt(index - 0.5),
    hasOutflow: hasFlowAt(index + 0.5),
    passableBranches: stage.map(isPassable),
  }));
}
