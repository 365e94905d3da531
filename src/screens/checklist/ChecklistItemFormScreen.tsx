import type { ReactNode } from 'react';
import { TextField } from '../../components/form/TextField';
import { upsertChecklistItem } from '../../db/checklist/checklistRepository';
import { checklistItemSchema } from '../../domain/checklist/checklist';
import { MAX_NAME_LENGTH } from '../../domain/common/fieldSchemas';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/routes';
import { FormScreen, type FormOutcome } from '../common/FormScreen';

export function ChecklistItemFormScreen({ route }: ScreenProps<'ChecklistItemForm'>): ReactNode {
  const item = route.params?.item;
  const { database, generateId } = useServices();
  const { showSuccess } = useFeedback();
  const form = useSchemaForm(checklistItemSchema, { label: item?.label ?? '' });

  async function submitItem({ label }: { label: string }): Promise<FormOutcome> {
    await database.write((sql) => upsertChecklistItem(sql, { id: item?.id ?? generateId(), label }));
    showSuccess(item ? 'Item renamed' : 'Item added');
    return 'done';
  }

  return (
    <FormScreen
      title={item ? 'Rename item' : 'New item'}
      form={form}
      submitLabel="Save item"
      onSubmit={submitItem}
    >
      <TextField
        control={form.control}
        name="label"
        label="What to check"
        placeholder="For example, roof box locked"
        hint={`Up to ${MAX_NAME_LENGTH} characters.`}
        autoFocus
      />
    </FormScreen>
  );
}
