import type { Attachment } from '../attachments/attachment';
import type { CalendarDate, Timestamp } from '../common/calendarDate';

export const DOCUMENT_TYPES = ['registration', 'insurance', 'license', 'inspection', 'other'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const DOCUMENT_TYPE_LABELS: Record<DocumentType, string> = {
  registration: 'Registration',
  insurance: 'Insurance',
  license: 'License',
  inspection: 'Inspection',
  other: 'Other',
};

export interface VehicleDocument {
  id: string;
  /** Null for a document that belongs to all vehicles, such as a driving license. */
  vehicleId: string | null;
  title: string;
  type: DocumentType;
  expiryDate: CalendarDate | null;
  /** The reminder that mirrors `title` and `expiryDate`. */
  reminderId: string | null;
  createdAt: Timestamp;
}

export interface DocumentWithAttachments extends VehicleDocument {
  attachments: Attachment[];
}
