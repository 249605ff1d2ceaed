import { recognizeHeaders, type TagListField } from './columns.js';
import type { Table } from './readTable.js';

const MIN_ASCENDING_ROW_COUNT = 3;

interface RecognizedColumns {
  fields: (TagListField | null)[];
  warnings: string[];
}

function holdsAscendingIntegers({ rows }: Table, columnIndex: number): boolean {
  const cells = rows.map((row) => row.cells[columnIndex]?.trim() ?? '');
  return (
    cells.length >= MIN_ASCENDING_ROW_COUNT &&
    cells.every((cell, index) => /^\d+$/.test(cell) && Number(cell) > Number(cells[index - 1] ?? -1))
  );
}

/** Vendors also give a register's position the header "Offset". As a scaling offset it would shift every value. */
export function recognizeColumns(table: Table): RecognizedColumns {
  const fields = recognizeHeaders(table.header.cells);
  const offsetIndex = fields.indexOf('offset');
  if (offsetIndex === -1 || !holdsAscendingIntegers(table, offsetIndex)) return { fields, warnings: [] };
  return {
    fields: fields.with(offsetIndex, null),
    warnings: [
      'The offset column looks like register positions, so it is left out. Map it if it is added to the values.',
    ],
  };
}
