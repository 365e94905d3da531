import { z } from 'zod';
import { createNameSchema } from '../common/fieldSchemas';
import { DOCUMENT_TYPE_LABELS, DOCUMENT_TYPES, type DocumentType, type VehicleDocument } from './document';

export interface DocumentDetails extends Pick<VehicleDocument, 'title' | 'type' | 'expiryDate'> {
  /** A new photo in the cache directory. Null keeps the stored one. */
  photoUri: string | null;
}

const fieldsSchema = z.object({
  photoUri: z.string().nullable(),
  type: z.enum(DOCUMENT_TYPES).nullable(),
  title: z.string(),
  expiryDate: z.iso.date().nullable(),
});

export type DocumentFields = z.infer<typeof fieldsSchema>;

/** The unvalidated state of an open form. `documentId` is null for a new document. */
export const documentDraftSchema = z.object({
  vehicleId: z.string(),
  documentId: z.string().nullable(),
  fields: fieldsSchema,
});

export type DocumentDraft = z.infer<typeof documentDraftSchema>;

export function createDocumentSchema({
  isPhotoRequired,
}: {
  isPhotoRequired: boolean;
}): z.ZodType<DocumentDetails, DocumentFields> {
  const { photoUri, type } = fieldsSchema.shape;
  return fieldsSchema.extend({
    photoUri: photoUri.refine((uri) => uri !== null || !isPhotoRequired, 'Add a photo of the document.'),
    type: type.pipe(z.enum(DOCUMENT_TYPES, 'Choose a type.')),
    title: createNameSchema('Enter a title.'),
  });
}

export function toDocumentFields({
  type,
  title = '',
  expiryDate = null,
}: Partial<VehicleDocument>): DocumentFields {
  return { photoUri: null, type: type ?? null, title, expiryDate };
}

function getDefaultTitle(type: DocumentType | null): string {
  return type === null || type === 'other' ? '' : DOCUMENT_TYPE_LABELS[type];
}

/** Returns the title after the type changes to `nextType`. A title that the owner typed is kept. */
export function suggestTitle(
  { title, type }: Pick<DocumentFields, 'title' | 'type'>,
  nextType: DocumentType,
): string {
  return title.trim() === '' || title === getDefaultTitle(type) ? getDefaultTitle(nextType) : title;
}
