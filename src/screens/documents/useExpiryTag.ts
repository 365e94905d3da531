import type { TagProps } from '../../components/Tag';
import type { VehicleDocument } from '../../domain/documents/document';
import { describeExpiry } from '../../domain/documents/documentExpiry';
import { useToday } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { DUE_STATE_COLORS } from '../maintenance/reminderAppearance';

export function useExpiryTag({ expiryDate }: VehicleDocument): TagProps {
  const { label, state } = describeExpiry(expiryDate, useToday(), useFormatter());
  return { label, color: state ? DUE_STATE_COLORS[state] : 'textMuted' };
}
