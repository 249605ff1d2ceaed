import type { FlowStage } from '../../../protocol/generated';

export const GLYPH_SIZE = 32;
export const TANK_SIZE = { width: 54, height: 78 } as const;
/** The height of the two text lines above or below a glyph, at a font scale of 1. */
export const CAPTION_HEIGHT = 34;
export const MAX_FONT_SCALE = 1.3;

const MIN_SINGLE_WIDTH = 60;
const MIN_PARALLEL_WIDTH = 92;
/** Space at both sides for the pipe that joins two rows. */
const TURN_MARGIN = 12;
const ROW_GAP = 8;

export interface StageLayout {
  readonly centerX: number;
  readonly centerY: number;
  readonly width: number;
  /** The y of each parallel symbol. */
  readonly laneYs: readonly number[];
  /** 1 in a row that runs to the right, -1 in a row that runs to the left. */
  readonly direction: 1 | -1;
}

export interface FlowLayout {
  readonly stages: readonly StageLayout[];
  readonly width: number;
  readonly height: number;
}

function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function getMinWidth({ symbols }: FlowStage): number {
  return symbols.length > 1 ? MIN_PARALLEL_WIDTH : MIN_SINGLE_WIDTH;
}

/** Returns the fewest rows that fit in `maxWidth`, with stage counts that differ by at most one. */
function splitIntoRows(stages: readonly FlowStage[], maxWidth: number): FlowStage[][] {
  for (let rowCount = 2; rowCount < stages.length; rowCount += 1) {
    const getStartIndex = (rowIndex: number): number => Math.ceil((rowIndex * stages.length) / rowCount);
    const rows = Array.from({ length: rowCount }, (_, rowIndex) =>
      stages.slice(getStartIndex(rowIndex), getStartIndex(rowIndex + 1)),
    );
    if (rows.every((row) => sumValues(row.map(getMinWidth)) <= maxWidth)) return rows;
  }
  return stages.map((stage) => [stage]);
}

function getLaneOffsets({ symbols }: FlowStage, captionHeight: number): number[] {
  if (symbols.length === 1) return [0];
  if (symbols.length === 2) return [-GLYPH_SIZE, GLYPH_SIZE];
  // The caption of the middle symbol lies between two lanes.
  const spacing = GLYPH_SIZE + captionHeight + 2;
  return [-spacing, 0, spacing];
}

/** The distance from the centre line to the far edge of the stage's outermost caption. */
function getHalfHeight(stage: FlowStage, captionHeight: number): number {
  const { symbols } = stage;
  if (symbols.length > 1)
    return Math.max(...getLaneOffsets(stage, captionHeight)) + GLYPH_SIZE / 2 + captionHeight;
  return (symbols[0]?.shape === 'tank' ? TANK_SIZE.height : GLYPH_SIZE) / 2 + captionHeight;
}

/** Lays the stages out in rows of alternating direction, so that a long line needs no horizontal scrolling. */
export function computeFlowLayout(
  stages: readonly FlowStage[],
  width: number,
  fontScale: number,
): FlowLayout {
  const captionHeight = CAPTION_HEIGHT * fontScale;
  const fitsOneRow = sumValues(stages.map(getMinWidth)) * fontScale <= width;
  const rowWidth = fitsOneRow ? width : width - 2 * TURN_MARGIN;
  const rows = fitsOneRow ? [stages] : splitIntoRows(stages, rowWidth / fontScale);
  const stageLayouts: StageLayout[] = [];
  let rowTop = 0;
  for (const [rowIndex, row] of rows.entries()) {
    const direction = rowIndex % 2 === 0 ? 1 : -1;
    const halfHeight = Math.max(0, ...row.map((stage) => getHalfHeight(stage, captionHeight)));
    const centerY = rowTop + halfHeight;
    const widthScale = rowWidth / sumValues(row.map(getMinWidth));
    let entryX = (width - direction * rowWidth) / 2;
    for (const stage of row) {
      const stageWidth = getMinWidth(stage) * widthScale;
      const laneYs = getLaneOffsets(stage, captionHeight).map((offset) => centerY + offset);
      stageLayouts.push({
        centerX: entryX + (direction * stageWidth) / 2,
        centerY,
        width: stageWidth,
        laneYs,
        direction,
      });
      entryX += direction * stageWidth;
    }
    rowTop = centerY + halfHeight + ROW_GAP;
  }
  return { stages: stageLayouts, width, height: rowTop - ROW_GAP };
}
