import type { CalendarDate } from '../../domain/common/calendarDate';
import type { DocumentFields } from '../../domain/documents/documentForm';
import { DocumentFormScreen } from '../../screens/documents/DocumentFormScreen';
import { DocumentViewerScreen } from '../../screens/documents/DocumentViewerScreen';
import type { PhotoFailure } from '../../services/documents/documentDraft';
import type { ScreenDefinitions } from '../routes';

export type DocumentParams = {
  DocumentViewer: { documentId: string };
  DocumentForm: {
    vehicleId: string;
    documentId?: string;
    /** The suggested expiry date of a renewal. */
    renewalDate?: CalendarDate;
    /** The form's fields from before Android ended the app behind the picker. */
    recoveredFields?: DocumentFields;
    photoFailure?: PhotoFailure;
  };
};

export const DOCUMENT_SCREENS: ScreenDefinitions<keyof DocumentParams> = {
  DocumentViewer: { getComponent: () => DocumentViewerScreen, getId: ({ params }) => params.documentId },
  DocumentForm: { getComponent: () => DocumentFormScreen, isModal: true },
};
