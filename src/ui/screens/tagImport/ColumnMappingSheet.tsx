import { useState, type ReactElement } from 'react';
import { IMPORT_FIELD_LABELS } from '../../../app/plant/importTexts';
import type { ColumnFields } from '../../../app/plant/useTagImport';
import type { TagImportColumn, TagListField } from '../../../protocol/generated';
import { BottomSheet, ChoiceRow, RaisedButton, RowGroup, type ChoiceOption } from '../../components';

const FIELD_CHOICES: readonly ChoiceOption<TagListField | null>[] = [
  { value: null, label: 'Not imported' },
  ...Object.entries(IMPORT_FIELD_LABELS).map(([value, label]) => ({ value: value as TagListField, label })),
];

interface ColumnMappingSheetProps {
  readonly columns: readonly TagImportColumn[];
  readonly onApply: (fields: ColumnFields) => void;
  readonly onClose: () => void;
}

export function ColumnMappingSheet({ columns, onApply, onClose }: ColumnMappingSheetProps): ReactElement {
  const [fields, setFields] = useState<ColumnFields>(columns.map((column) => column.field));
  // A field comes from one column, so choosing it here takes it from any other.
  const assignField = (columnIndex: number, field: TagListField | null): void =>
    setFields(
      fields.map((current, index) => (index === columnIndex ? field : current === field ? null : current)),
    );

  return (
    <BottomSheet
      isOpen
      title="Columns"
      subtitle="Choose what each column of the file holds"
      onClose={onClose}
      footer={<RaisedButton label="Apply" onPress={() => onApply(fields)} />}
    >
      <RowGroup isInset>
        {columns.map(({ header, example }, index) => (
          <ChoiceRow
            key={index}
            label={header || `Column ${index + 1}`}
            hint={example ? `For example: ${example}` : undefined}
            options={FIELD_CHOICES}
            value={fields[index] ?? null}
            onChange={(field) => assignField(index, field)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
