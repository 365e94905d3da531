import { useEffect, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { VehicleDocument } from '../../domain/documents/document';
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
import type { ImageSource } from '../../platform/imagePicker';
import { pickDocumentPhoto, type PhotoFailure } from '../../services/documents/documentDraft';
import { addDocument, editDocument } from '../../services/documents/documentService';
import type { FormOutcome } from '../common/FormScreen';

export type DocumentForm = UseFormReturn<DocumentFields, unknown, DocumentDetails>;

export interface PhotoPicker {
  /** The URI of the new photo, else of the stored one. */
  photoUri: string | null;
  isBusy: boolean;
  failure?: PhotoFailure;
  pickPhoto: (source: ImageSource) => Promise<void>;
}

export interface DocumentFormProps extends Omit<StackParams['DocumentForm'], 'vehicleId' | 'documentId'> {
  vehicle: Vehicle;
  document?: VehicleDocument;
}

interface DocumentFormState {
  form: DocumentForm;
  photoPicker: PhotoPicker;
  submitDocument: (details: DocumentDetails) => Promise<FormOutcome>;
}

export function useDocumentForm({
  vehicle,
  document,
  renewalDate,
  recoveredFields,
  photoFailure,
}: DocumentFormProps): DocumentFormState {
  const services = useServices();
  const { fileStore, system } = services;
  const { showSuccess } = useFeedback();
  const form = useSchemaForm(
    createDocumentSchema({ isPhotoRequired: !document }),
    toDocumentFields({ ...document, expiryDate: renewalDate ?? document?.expiryDate }),
    recoveredFields,
  );
  const newPhotoUri = useWatch({ control: form.control, name: 'photoUri' });
  const storedPhotoUri = document ? fileStore.getDocumentUri(document.filePath) : null;
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState(photoFailure);

  useEffect(() => {
    if (newPhotoUri === null) return;
    // Saving stores a copy, so this file is obsolete once it is replaced or the form closes.
    return () => void fileStore.deleteFile(newPhotoUri).catch(system.logError);
  }, [fileStore, newPhotoUri, system]);

  async function pickPhoto(source: ImageSource): Promise<void> {
    setIsBusy(true);
    const draft = { vehicleId: vehicle.id, documentId: document?.id ?? null, fields: form.getValues() };
    const result = await pickDocumentPhoto(services, source, draft);
    if (result.photoUri)
      form.setValue('photoUri', result.photoUri, { shouldDirty: true, shouldValidate: true });
    setFailure(result.failure);
    setIsBusy(false);
  }

  async function submitDocument(details: DocumentDetails): Promise<FormOutcome> {
    // `details` lacks the photo that is being encoded.
    if (isBusy) return 'cancelled';
    if (document) await editDocument(services, document.id, details);
    else await addDocument(services, vehicle.id, details);
    showSuccess('Document saved');
    return 'done';
  }

  return {
    form,
    photoPicker: { photoUri: newPhotoUri ?? storedPhotoUri, isBusy, failure, pickPhoto },
    submitDocument,
  };
}
