import type { UseFormReturn } from 'react-hook-form';
import type { DocumentWithAttachments } from '../../domain/documents/document';
import {
  createDocumentSchema,
  toDocumentFields,
  type DocumentDetails,
  type DocumentFields,
} from '../../domain/documents/documentForm';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { StackParams } from '../../navigation/routes';
import { addDocument, editDocument } from '../../services/documents/documentService';
import type { FormOutcome } from '../common/FormScreen';

export type DocumentForm = UseFormReturn<DocumentFields, unknown, DocumentDetails>;

export interface DocumentFormProps extends Omit<StackParams['DocumentForm'], 'vehicleId' | 'documentId'> {
  vehicle?: Vehicle;
  document?: DocumentWithAttachments;
}

interface DocumentFormState {
  form: DocumentForm;
  submitDocument: (details: DocumentDetails) => Promise<FormOutcome>;
}

export function useDocumentForm({
  vehicle,
  document,
  type,
  renewalDate,
  missingAttachmentId,
  recoveredAttachment,
}: DocumentFormProps): DocumentFormState {
  const services = useServices();
  const { showSuccess } = useFeedback();
  const form = useSchemaForm(
    createDocumentSchema(vehicle?.id ?? null),
    toDocumentFields({
      type,
      ...document,
      expiryDate: renewalDate ?? document?.expiryDate,
      attachments: recoveredAttachment
        ? [recoveredAttachment]
        : document?.attachments.filter(({ id }) => id !== missingAttachmentId),
    }),
  );

  async function submitDocument(details: DocumentDetails): Promise<FormOutcome> {
    if (document) await editDocument(services, document.id, details);
    else await addDocument(services, details);
    showSuccess('Document saved');
    return 'done';
  }

  return { form, submitDocument };
}
