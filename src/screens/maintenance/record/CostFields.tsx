import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChipGroup } from '../../../components/ChipGroup';
import { Columns } from '../../../components/Columns';
import { FieldMessage } from '../../../components/form/FieldFrame';
import { TextField } from '../../../components/form/TextField';
import { MenuButton } from '../../../components/MenuButton';
import { listWorkshops } from '../../../db/maintenance/recordFormQueries';
import { formatList } from '../../../domain/common/text';
import { toKey } from '../../../domain/common/words';
import { EXPENSE_CATEGORY_LABELS } from '../../../domain/expenses/expense';
import type { ScannedFields } from '../../../domain/maintenance/invoiceFields';
import { listJobCategories } from '../../../domain/maintenance/jobSelection';
import { findRecordCategory, listSelectableCategories } from '../../../domain/maintenance/serviceRecordForm';
import { useQuery } from '../../../hooks/useQuery';
import { CurrencyButton } from '../../common/CurrencyButton';
import { getCategoryAppearance } from '../../expenses/categoryAppearance';
import { useScanHint } from '../../receipts/useScanHint';
import { useSelectedJobs, type RecordEditor } from './useRecordForm';

interface CostFieldsProps {
  editor: RecordEditor;
  scannedFields: ScannedFields;
}

const MAX_SUGGESTION_COUNT = 5;

function TotalField({ editor, scannedFields }: CostFieldsProps): ReactNode {
  const { control } = editor.form;
  return (
    <TextField
      control={control}
      name="cost"
      label="Total cost"
      placeholder="Optional"
      hint={useScanHint(editor.form.control, scannedFields, 'cost')}
      inputMode="decimal"
      suffix={<CurrencyButton control={control} name="currency" />}
    />
  );
}

function WorkshopSuggestions({ editor: { form } }: { editor: RecordEditor }): ReactNode {
  const query = useQuery(listWorkshops);
  const text = useWatch({ control: form.control, name: 'workshop' });
  const workshops = query.status === 'loaded' ? query.data : [];
  const options = workshops
    .filter((workshop) => toKey(workshop).includes(toKey(text)))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((workshop) => ({ value: workshop, label: workshop }));
  if (options.length === 0 || workshops.includes(text)) return null;
  return (
    <ChipGroup
      label="Earlier workshops"
      options={options}
      value={null}
      onChange={(workshop) => form.setValue('workshop', workshop, { shouldDirty: true })}
    />
  );
}

/** Appears with the cost. Jobs of different categories have no default, so the owner has to choose. */
function CategoryField({ editor }: { editor: RecordEditor }): ReactNode {
  const {
    form: { control },
    data,
  } = editor;
  const jobs = useSelectedJobs(editor);
  const hasCost = useWatch({ control, name: 'cost', compute: (text) => text.trim() !== '' });
  const { field } = useController({ control, name: 'category' });
  const categories = listSelectableCategories(jobs.length, data.storedVisit !== null);
  if (!hasCost || categories.length === 1) return null;

  const category = findRecordCategory(field.value, jobs, data);
  const jobLabels = listJobCategories(jobs, data.reminders).map((name) => EXPENSE_CATEGORY_LABELS[name]);

  function getHint(): string | undefined {
    if (jobLabels.length > 1)
      return `These jobs are ${formatList(jobLabels)} costs. Log them separately to split the total.`;
    if (jobs.length === 0 && category !== 'service')
      return 'It becomes an expense and leaves the service history.';
    return undefined;
  }

  return (
    <View>
      <View style={styles.categoryRow}>
        <AppText variant="caption">Counts under</AppText>
        <MenuButton
          label="Category"
          options={categories.map((value) => ({ value, ...getCategoryAppearance(value, null) }))}
          value={category}
          onChange={field.onChange}
        />
      </View>
      <FieldMessage hint={getHint()} />
    </View>
  );
}

/** The total with its currency and category, and the workshop that it was paid to. */
export function CostFields({ editor, scannedFields }: CostFieldsProps): ReactNode {
  // The suggestions stay after the field loses focus, which a tap on one of them causes.
  const [showsSuggestions, setShowsSuggestions] = useState(false);
  return (
    <>
      <Columns>
        <TotalField editor={editor} scannedFields={scannedFields} />
        <TextField
          control={editor.form.control}
          name="workshop"
          label="Workshop"
          placeholder="Optional"
          autoCapitalize="words"
          onFocus={() => setShowsSuggestions(true)}
        />
      </Columns>
      {showsSuggestions && <WorkshopSuggestions editor={editor} />}
      <CategoryField editor={editor} />
    </>
  );
}

const styles = StyleSheet.create({
  categoryRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    marginVertical: -10,
  },
});
