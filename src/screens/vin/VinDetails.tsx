import type { ReactNode } from 'react';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { DetailRow } from '../../components/ListRow';
import { BODY_TYPE_LABELS } from '../../domain/vehicles/vehicle';
import type { VinDecode } from '../../domain/vin/decodeVin';
import { useFuelLabels } from '../fuel/useFuelLabels';
import { VinBreakdown } from './VinBreakdown';
import { VinSummaryCard } from './VinSummaryCard';

const UNKNOWN = 'Unknown';

interface VinDetailsProps {
  decode: VinDecode;
  onSelectYear: (year: number) => void;
}

export function VinDetails({ decode, onSelectYear }: VinDetailsProps): ReactNode {
  const { formatFuelType } = useFuelLabels();
  const { vin, wmi, manufacturer, model, modelYear, fuelType, bodyType, region, country, plant, serial } =
    decode;
  return (
    <>
      <VinSummaryCard decode={decode} onSelectYear={onSelectYear}>
        <VinBreakdown vin={vin} hasYear={modelYear !== null} />
      </VinSummaryCard>
      <ListGroup>
        <DetailRow label="Manufacturer" value={`${manufacturer ?? UNKNOWN} (${wmi})`} />
        <DetailRow label="Model" value={model ?? UNKNOWN} />
        <DetailRow label="Model year" value={modelYear?.toString() ?? UNKNOWN} />
        <DetailRow label="Fuel type" value={fuelType ? formatFuelType(fuelType) : UNKNOWN} />
        <DetailRow label="Body type" value={bodyType ? BODY_TYPE_LABELS[bodyType] : UNKNOWN} />
        <DetailRow label="Region" value={region ?? UNKNOWN} />
        <DetailRow label="Country" value={country ?? UNKNOWN} />
        <DetailRow label="Plant code" value={plant} />
        <DetailRow label="Serial" value={serial} />
      </ListGroup>
      <Footnote icon="lock" text="Decoded on this phone" />
    </>
  );
}
