import type { StageState } from '../../../app/dashboard/flowState';
import type { FlowLayout, StageLayout } from './flowLayout';

interface Pipe {
  /** SVG path data. */
  readonly path: string;
  readonly hasFlow: boolean;
}

/** The distance of a parallel stage's vertical pipes from its edges. */
const MANIFOLD_INSET = 6;
/** The distance from the diagram's edge of the pipe that joins two rows. */
const TURN_INSET = 6;

/** `side` is -1 for the inlet and 1 for the outlet. The pipes of a single symbol meet behind its glyph. */
function getPortX({ centerX, width, laneYs, direction }: StageLayout, side: 1 | -1): number {
  return laneYs.length === 1 ? centerX : centerX + side * direction * (width / 2 - MANIFOLD_INSET);
}

function createBranchPaths(stage: StageLayout, side: 1 | -1): string[] {
  return stage.laneYs.map((laneY) => `M${getPortX(stage, side)} ${stage.centerY}V${laneY}H${stage.centerX}`);
}

function createLinkPath(from: StageLayout, to: StageLayout, diagramWidth: number): string {
  const start = `M${getPortX(from, 1)} ${from.centerY}`;
  if (from.direction === to.direction) return `${start}H${getPortX(to, -1)}`;
  const turnX = from.direction === 1 ? diagramWidth - TURN_INSET : TURN_INSET;
  const arrowhead = `M${turnX - 4} ${(from.centerY + to.centerY) / 2 - 3}l4 5l4 -5`;
  return `${start}H${turnX}V${to.centerY}H${getPortX(to, -1)}${arrowhead}`;
}

export function createPipes({ stages, width }: FlowLayout, states: readonly StageState[]): Pipe[] {
  return states.flatMap(({ hasInflow, hasOutflow, passableBranches }, stageIndex) => {
    const stage = stages[stageIndex];
    const nextStage = stages[stageIndex + 1];
    if (stage === undefined) return [];
    const createBranches = (side: 1 | -1, hasFlow: boolean): Pipe[] =>
      createBranchPaths(stage, side).map((path, laneIndex) => ({
        path,
        hasFlow: hasFlow && passableBranches[laneIndex] === true,
      }));
    return [
      ...createBranches(-1, hasInflow),
      ...createBranches(1, hasOutflow),
      ...(nextStage ? [{ path: createLinkPath(stage, nextStage, width), hasFlow: hasOutflow }] : []),
    ];
  });
}
