import type { ReactNode } from 'react';
import { SelectRow } from '../../../components/SelectRow';
import { describeColumn, FIELD_LABELS } from '../../../importer/columns/columnQuestions';
import type { Field, SourceTable } from '../../../importer/sourceFile';
import { ExpandableGroup } from './ExpandableGroup';

interface ColumnEditorProps {
  table: SourceTable;
  onAssign: (field: Field, columnIndex: number | undefined) => void;
}

const NO_COLUMN_OPTION = { value: 'none', label: 'None' };

/** A row that expands to the column of each field. */
export function ColumnEditor({ table, onAssign }: ColumnEditorProps): ReactNode {
  // A section that is skipped as a whole has no mapped column.
  if (Object.keys(table.columns).length === 0) return null;
  const columnOptions = table.headers.map((_, columnIndex) => ({
    ...describeColumn(table, columnIndex),
    value: String(columnIndex),
  }));
  const fields = Object.entries(FIELD_LABELS) as [Field, string][];

  return (
    <ExpandableGroup title="Columns" caption={table.name} icon="columns">
      {fields.map(([field, label]) => (
        <SelectRow
          key={field}
          label={label}
          options={[NO_COLUMN_OPTION, ...columnOptions]}
          value={String(table.columns[field] ?? NO_COLUMN_OPTION.value)}
          onChange={(value) => onAssign(field, value === NO_COLUMN_OPTION.value ? undefined : Number(value))}
        />
      ))}
    </ExpandableGroup>
  );
}
