/** `DB1` and the like, or inputs, outputs and bit memory. */
type S7Area = `DB${number}` | 'I' | 'Q' | 'M';

export interface S7Address {
  readonly area: S7Area;
  /** In bytes. */
  readonly offset: number;
  /** In bytes. A bit address has length 1. */
  readonly length: number;
  readonly bitIndex: number | undefined;
}

const MAX_OFFSET = 65_535;
const MAX_BLOCK_NUMBER = 65_535;

const ADDRESS =
  /^%?(?:DB(?<block>\d{1,5})\.DB|(?<letter>[IQMEA]))(?<width>[XBWD]?)(?<offset>\d{1,5})(?:\.(?<bit>[0-7]))?$/;
/** E and A are the German mnemonics. */
const AREAS_BY_LETTER: Readonly<Record<string, S7Area>> = { I: 'I', E: 'I', Q: 'Q', A: 'Q', M: 'M' };
const LENGTHS_BY_WIDTH: Readonly<Record<string, number>> = { B: 1, W: 2, D: 4 };

function parseArea(letter: string | undefined, blockNumber: number): S7Area | undefined {
  if (letter) return AREAS_BY_LETTER[letter];
  return blockNumber >= 1 && blockNumber <= MAX_BLOCK_NUMBER ? `DB${blockNumber}` : undefined;
}

/** Parses an absolute address as TIA Portal and STEP 7 show it: `DB1.DBD4`, `DB1.DBX0.3`, `%MW10`, `%I0.0`. */
export function parseS7Address(text: string): S7Address | undefined {
  const { block, letter, width = '', offset, bit } = ADDRESS.exec(text.toUpperCase())?.groups ?? {};
  const area = parseArea(letter, Number(block));
  const length = LENGTHS_BY_WIDTH[width];
  const isBit = length === undefined;
  if (!area || Number(offset) > MAX_OFFSET || isBit !== (bit !== undefined)) return undefined;
  return { area, offset: Number(offset), length: length ?? 1, bitIndex: isBit ? Number(bit) : undefined };
}
