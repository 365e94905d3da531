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
  vehicleId: string;
  title: string;
  type: DocumentType;
  /** Relative to the document directory. A replacement photo gets a new path. */
  filePath: string;
  expiryDate: CalendarDate | null;
  /** The reminder that mirrors `title` and `expiryDate`. */
  reminderId: string | null;
  createdAt: Timestamp;
}
