import type { ReactNode } from 'react';
import { TextField } from '../../components/form/TextField';
import { listChecklistItems } from '../../db/checklist/checklistRepository';
import type { ChecklistItem } from '../../domain/checklist/checklist';
import { checklistItemSchema } from '../../domain/checklist/checklistItemForm';
import { MAX_NAME_LENGTH } from '../../domain/common/fieldSchemas';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/routes';
import { saveChecklistItem } from '../../services/checklist/checklistService';
import { FormLoader } from '../common/FormLoader';
import { FormScreen, type FormOutcome } from '../common/FormScreen';

function ChecklistItemForm({ item }: { item?: ChecklistItem }): ReactNode {
  const services = useServices();
  const { showSuccess } = useFeedback();
  const form = useSchemaForm(checklistItemSchema, { label: item?.label ?? '' });

  async function submitItem({ label }: { label: string }): Promise<FormOutcome> {
    await saveChecklistItem(services, { id: item?.id ?? services.generateId(), label });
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

export function ChecklistItemFormScreen({ route }: ScreenProps<'ChecklistItemForm'>): ReactNode {
  return (
    <FormLoader loadData={listChecklistItems}>
      {(items) => <ChecklistItemForm item={items.find(({ id }) => id === route.params?.itemId)} />}
    </FormLoader>
  );
}
