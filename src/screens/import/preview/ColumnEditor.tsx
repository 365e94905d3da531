import { useState, type ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { getRowLabel, RowContent } from '../../../components/ListRow';
import { SelectRow } from '../../../components/SelectRow';
import { Touchable } from '../../../components/Touchable';
import { describeColumn, FIELD_LABELS } from '../../../importer/columns/columnQuestions';
import type { Field, SourceTable } from '../../../importer/sourceFile';

interface ColumnEditorProps {
  table: SourceTable;
  onAssign: (field: Field, columnIndex: number | undefined) => void;
}

const NO_COLUMN_OPTION = { value: 'none', label: 'None' };

/** A row that expands to the column of each field. */
export function ColumnEditor({ table, onAssign }: ColumnEditorProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const heading = { title: 'Columns', caption: table.name };
  const columnOptions = table.headers.map((_, columnIndex) => ({
    ...describeColumn(table, columnIndex),
    value: String(columnIndex),
  }));
  const fields = Object.entries(FIELD_LABELS) as [Field, string][];

  return (
    <ListGroup>
      <Touchable
        accessibilityLabel={getRowLabel(heading)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <RowContent
          {...heading}
          icon="columns"
          color="textMuted"
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" size={13} />}
        />
      </Touchable>
      {isExpanded &&
        fields.map(([field, label]) => (
          <SelectRow
            key={field}
            label={label}
            options={[NO_COLUMN_OPTION, ...columnOptions]}
            value={String(table.columns[field] ?? NO_COLUMN_OPTION.value)}
            onChange={(value) =>
              onAssign(field, value === NO_COLUMN_OPTION.value ? undefined : Number(value))
            }
          />
        ))}
    </ListGroup>
  );
}
