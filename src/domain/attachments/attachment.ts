import { z } from 'zod';
import { formatCount } from '../common/text';

export const MEDIA_FORMATS = {
  photo: { extension: 'jpg', mimeType: 'image/jpeg', label: 'Photo' },
  pdf: { extension: 'pdf', mimeType: 'application/pdf', label: 'PDF' },
};

const attachmentSchema = z.object({
  id: z.string(),
  /** Pass the attachment to `getAttachmentUri` to resolve it. A rotated photo gets a new id and path. */
  filePath: z.string(),
  mediaType: z.enum(['photo', 'pdf']),
  pageCount: z.int().positive(),
  createdAt: z.string(),
  /** True from the pick until the form is saved. The file is in the cache directory during that time. */
  isDraft: z.boolean(),
});

/** A photo or a PDF. */
export type Attachment = z.infer<typeof attachmentSchema>;

/** The schema of a form's `attachments` field, which holds stored and newly picked attachments in display order. */
export const attachmentsSchema = z.array(attachmentSchema);

/** The attachments of a service record's cost belong to the record. Those of a vehicle are its one photo. */
export type AttachmentOwner =
  { documentId: string } | { serviceRecordId: string } | { expenseId: string } | { vehicleId: string };

export function countPages(attachments: Attachment[]): number {
  return attachments.reduce((sum, { pageCount }) => sum + pageCount, 0);
}

/** Returns `3 pages` for a photo and a PDF of two pages. */
export function formatPageCount(attachments: Attachment[]): string {
  return formatCount(countPages(attachments), 'page');
}

/** Returns `PDF, 2 of 3` for the second of three `attachments`. */
export function describeAttachment(attachment: Attachment, attachments: Attachment[]): string {
  return `${MEDIA_FORMATS[attachment.mediaType].label}, ${attachments.indexOf(attachment) + 1} of ${attachments.length}`;
}

export function describeMissingFile(attachment: Attachment | undefined): string {
  return `${MEDIA_FORMATS[attachment?.mediaType ?? 'photo'].label} missing`;
}

export function moveAttachment(
  attachments: Attachment[],
  attachment: Attachment,
  targetIndex: number,
): Attachment[] {
  const otherAttachments = attachments.filter(({ id }) => id !== attachment.id);
  return [...otherAttachments.slice(0, targetIndex), attachment, ...otherAttachments.slice(targetIndex)];
}

/** The reasons for which a form opens a picker. */
export const PICK_PURPOSES = ['addAttachment', 'replacePhoto', 'scanReceipt', 'scanVin'] as const;
export type PickPurpose = (typeof PICK_PURPOSES)[number];

export function addPickedAttachment(
  attachments: Attachment[],
  pickedAttachment: Attachment,
  purpose: PickPurpose,
): Attachment[] {
  return purpose === 'replacePhoto' ? [pickedAttachment] : [...attachments, pickedAttachment];
}
