import { useCallback, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { ChipGroup } from '../../components/ChipGroup';
import { FieldFrame } from '../../components/form/FieldFrame';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { ListGroup } from '../../components/ListGroup';
import type { SqlReader } from '../../db/database';
import { findDocument } from '../../db/documents/documentRepository';
import { getVehicle } from '../../db/vehicles/vehicleRepository';
import { DOCUMENT_TYPE_LABELS, DOCUMENT_TYPES, type DocumentType } from '../../domain/documents/document';
import { suggestTitle } from '../../domain/documents/documentForm';
import { useServices } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { isStorageFull } from '../../services/attachments/photoFiles';
import { useAttachments } from '../attachments/useAttachments';
import { FormLoader } from '../common/FormLoader';
import { FormScreen } from '../common/FormScreen';
import { DOCUMENT_TYPE_APPEARANCES } from './documentAppearance';
import { ExpiryField } from './ExpiryField';
import { PagesField } from './PagesField';
import { useDocumentForm, type DocumentForm, type DocumentFormProps } from './useDocumentForm';

const TYPE_OPTIONS = DOCUMENT_TYPES.map((type) => ({
  ...DOCUMENT_TYPE_APPEARANCES[type],
  value: type,
  label: DOCUMENT_TYPE_LABELS[type],
}));

const STORAGE_FULL_MESSAGE = 'Your phone’s storage is full. Free up some space and save again.';

function TypeField({ form, isNewDocument }: { form: DocumentForm; isNewDocument: boolean }): ReactNode {
  const { field, fieldState, formState } = useController({ control: form.control, name: 'type' });
  const { isSubmitted } = formState;

  function selectType(type: DocumentType): void {
    form.setValue('title', suggestTitle(form.getValues(), type), { shouldValidate: isSubmitted });
    // A driving license belongs to its holder, so a new one defaults to all vehicles.
    if (isNewDocument && (type === 'license') !== (field.value === 'license'))
      form.setValue('isForAllVehicles', type === 'license');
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
  const { form, submitDocument } = useDocumentForm(props);
  const attachmentEditor = useAttachments(form);
  const isForAllVehicles = useWatch({ control: form.control, name: 'isForAllVehicles' });
  const editTitle = renewalDate ? 'Renew document' : 'Edit document';

  return (
    <FormScreen
      title={document ? editTitle : 'Add document'}
      subtitle={vehicle && !isForAllVehicles ? vehicle.nickname : 'All vehicles'}
      form={form}
      submitLabel="Save document"
      onSubmit={submitDocument}
      describeFailure={() => (isStorageFull(services) ? STORAGE_FULL_MESSAGE : null)}
    >
      {renewalDate !== undefined && <ExpiryField form={form} isRenewal />}
      <PagesField editor={attachmentEditor} />
      <TypeField form={form} isNewDocument={!document} />
      <TextField control={form.control} name="title" label="Title" placeholder="Name this document" />
      {renewalDate === undefined && <ExpiryField form={form} isRenewal={false} />}
      {vehicle && (
        <ListGroup>
          <SwitchField
            control={form.control}
            name="isForAllVehicles"
            title="For all vehicles"
            caption="It stays when a vehicle is deleted."
          />
        </ListGroup>
      )}
    </FormScreen>
  );
}

export function DocumentFormScreen({ route }: ScreenProps<'DocumentForm'>): ReactNode {
  const { vehicleId, documentId, ...options } = route.params;
  const loadData = useCallback(
    async (sql: SqlReader) => {
      const document = documentId ? await findDocument(sql, documentId) : undefined;
      if (document === null) return null;
      return { vehicle: vehicleId ? await getVehicle(sql, vehicleId) : undefined, document };
    },
    [vehicleId, documentId],
  );
  return <FormLoader loadData={loadData}>{(data) => <DocumentEditor {...data} {...options} />}</FormLoader>;
}
