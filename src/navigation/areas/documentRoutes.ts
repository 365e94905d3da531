import type { Attachment } from '../../domain/attachments/attachment';
import type { CalendarDate } from '../../domain/common/calendarDate';
import type { DocumentType } from '../../domain/documents/document';
import { DocumentFormScreen } from '../../screens/documents/DocumentFormScreen';
import { DocumentViewerScreen } from '../../screens/documents/DocumentViewerScreen';
import type { ScreenDefinitions } from '../routes';

export type DocumentParams = {
  DocumentViewer: { documentId: string };
  DocumentForm: {
    /** Omitted when no vehicle exists, which leaves only documents that belong to all vehicles. */
    vehicleId?: string;
    documentId?: string;
    /** The preselected type of a new document. */
    type?: DocumentType;
    /** The suggested expiry date of a renewal. */
    renewalDate?: CalendarDate;
    /** An attachment whose file is missing. The form opens without it. */
    missingAttachmentId?: string;
    /** A file of a lost database, which has no row yet. A new document starts with it. */
    recoveredAttachment?: Attachment;
  };
};

export const DOCUMENT_SCREENS: ScreenDefinitions<keyof DocumentParams> = {
  DocumentViewer: { getComponent: () => DocumentViewerScreen, getId: ({ params }) => params.documentId },
  DocumentForm: { getComponent: () => DocumentFormScreen, isModal: true },
};
