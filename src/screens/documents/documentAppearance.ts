import type { IconAppearance } from '../../components/IconBadge';
import type { DocumentType } from '../../domain/documents/document';

export const DOCUMENT_TYPE_APPEARANCES: Record<DocumentType, IconAppearance> = {
  registration: { icon: 'file-alt', color: 'service' },
  insurance: { icon: 'shield-alt', color: 'insurance' },
  license: { icon: 'id-card', color: 'toll' },
  inspection: { icon: 'clipboard-check', color: 'parking' },
  other: { icon: 'paperclip', color: 'other' },
};
