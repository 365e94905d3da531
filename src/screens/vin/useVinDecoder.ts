import { getYear } from '../../domain/common/calendarDate';
import { decodeVin, type VinDecode } from '../../domain/vin/decodeVin';
import { useToday } from '../../hooks/useAppState';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { addRecentVin } from '../../services/vin/recentVinService';

interface VinDecoder {
  /** Returns null for an invalid VIN. */
  findDecode: (input: string) => VinDecode | null;
  saveRecentVin: (vin: string) => Promise<void>;
}

export function useVinDecoder(): VinDecoder {
  const services = useServices();
  const { runAction } = useFeedback();
  const currentYear = getYear(useToday());

  function findDecode(input: string): VinDecode | null {
    const decode = decodeVin(input, currentYear);
    return decode.valid ? decode : null;
  }

  function saveRecentVin(vin: string): Promise<void> {
    return runAction(() => addRecentVin(services, vin), 'Couldn’t add this VIN to your recent ones.');
  }

  return { findDecode, saveRecentVin };
}
