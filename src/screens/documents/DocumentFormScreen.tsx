import { useCallback, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChipGroup } from '../../components/ChipGroup';
import { FieldFrame } from '../../components/form/FieldFrame';
import { TextField } from '../../components/form/TextField';
import type { SqlReader } from '../../db/database';
import { findDocument } from '../../db/documents/documentRepository';
import { getVehicle } from '../../db/vehicles/vehicleRepository';
import { DOCUMENT_TYPE_LABELS, DOCUMENT_TYPES, type DocumentType } from '../../domain/documents/document';
import { suggestTitle } from '../../domain/documents/documentForm';
import { useServices } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { isStorageFull } from '../../services/attachments/photoFiles';
import { DateField } from '../common/DateField';
import { FormLoader } from '../common/FormLoader';
import { FormScreen } from '../common/FormScreen';
import { DOCUMENT_TYPE_APPEARANCES } from './documentAppearance';
import { PhotoField } from './PhotoField';
import { useDocumentForm, type DocumentForm, type DocumentFormProps } from './useDocumentForm';

const TYPE_OPTIONS = DOCUMENT_TYPES.map((type) => ({
  ...DOCUMENT_TYPE_APPEARANCES[type],
  value: type,
  label: DOCUMENT_TYPE_LABELS[type],
}));

const STORAGE_FULL_MESSAGE = 'Your phone’s storage is full. Free up some space and save again.';

function TypeField({ form }: { form: DocumentForm }): ReactNode {
  const { field, fieldState, formState } = useController({ control: form.control, name: 'type' });
  const { isSubmitted } = formState;

  function selectType(type: DocumentType): void {
    form.setValue('title', suggestTitle(form.getValues(), type), { shouldValidate: isSubmitted });
    field.onChange(type);
  }

  return (
    <FieldFrame label="Type" error={fieldState.error?.message}>
      <ChipGroup label="Type" options={TYPE_OPTIONS} value={field.value} onChange={selectType} />
    </FieldFrame>
  );
}

function DocumentEditor(props: DocumentFormProps): ReactNode {
  const { vehicle, document, renewalDate } = props;
  const services = useServices();
  const { form, photoPicker, submitDocument } = useDocumentForm(props);
  const editTitle = renewalDate ? 'Renew document' : 'Edit document';

  return (
    <FormScreen
      title={document ? editTitle : 'Add document'}
      subtitle={vehicle.nickname}
      form={form}
      submitLabel="Save document"
      onSubmit={submitDocument}
      describeFailure={() => (isStorageFull(services) ? STORAGE_FULL_MESSAGE : null)}
    >
      {renewalDate !== undefined && (
        <DateField
          control={form.control}
          name="expiryDate"
          label="New expiry date"
          hint="Suggested for a yearly renewal. Check it against the new document."
          isOptional
        />
      )}
      <PhotoField form={form} picker={photoPicker} />
      <TypeField form={form} />
      <TextField control={form.control} name="title" label="Title" placeholder="Name this document" />
      {renewalDate === undefined && (
        <DateField
          control={form.control}
          name="expiryDate"
          label="Expiry date"
          hint="Sets a reminder for 7 days before and on the day."
          isOptional
        />
      )}
    </FormScreen>
  );
}

export function DocumentFormScreen({ route }: ScreenProps<'DocumentForm'>): ReactNode {
  const { vehicleId, documentId, ...options } = route.params;
  const loadData = useCallback(
    async (sql: SqlReader) => {
      const document = documentId ? await findDocument(sql, documentId) : undefined;
      return document === null ? null : { vehicle: await getVehicle(sql, vehicleId), document };
    },
    [vehicleId, documentId],
  );
  return <FormLoader loadData={loadData}>{(data) => <DocumentEditor {...data} {...options} />}</FormLoader>;
}
