import { CellError, parseNumberCell, unescapeFormula } from './cellValues.js';
import type { TagListField } from './columns.js';

export interface RowLayout {
  readonly delimiter: string;
  readonly columnIndexes: ReadonlyMap<TagListField, number>;
}

/** Reads one row's cells by field, and collects the problem of each cell that cannot be read. */
export class RowReader {
  readonly problems = new Map<TagListField, string>();

  constructor(
    private readonly cells: readonly string[],
    private readonly layout: RowLayout,
  ) {}

  hasColumn(field: TagListField): boolean {
    return this.layout.columnIndexes.has(field);
  }

  /** Undefined if the column is absent or the cell is empty. */
  readText(field: TagListField): string | undefined {
    const index = this.layout.columnIndexes.get(field);
    const cell = index === undefined ? undefined : this.cells[index];
    return cell ? unescapeFormula(cell) : undefined;
  }

  readValue<Value>(
    field: TagListField,
    parseCell: (cell: string, delimiter: string) => Value,
  ): Value | undefined {
    const text = this.readText(field);
    try {
      return text === undefined ? undefined : parseCell(text, this.layout.delimiter);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      this.reportProblem(field, error.message);
      return undefined;
    }
  }

  readNumber(field: TagListField): number | undefined {
    return this.readValue(field, parseNumberCell);
  }

  /** Only a field's first problem is kept. */
  reportProblem(field: TagListField, reason: string): void {
    if (!this.problems.has(field)) this.problems.set(field, reason);
  }
}
