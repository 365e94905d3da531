import { useState, type ComponentProps, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlay/Sheet';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import type { ImageSource } from '../../platform/imagePicker';
import type { FormDraft } from '../../services/common/formDraft';
import { scanVin, type VinScanFailure, type VinScanResult } from '../../services/vin/scanVin';
import { RecognitionDisclosure } from '../common/RecognitionDisclosure';
import { VinCandidateList } from './VinCandidateList';
import { VIN_LOCATION_HINT } from './vinPresentation';

interface VinScanSheetProps {
  /** Returns the vehicle form to recover if the app ends during the scan. */
  getDraft?: () => FormDraft;
  onSelect: (vin: string) => void;
  onEnterManually: () => void;
  onClose: () => void;
}

const FAILURE_BANNERS: Record<VinScanFailure, ComponentProps<typeof Banner>> = {
  noCandidate: {
    icon: 'search',
    color: 'warning',
    title: 'No VIN found',
    message: 'Move closer, avoid glare and keep all 17 characters in the photo.',
  },
  failed: {
    icon: 'exclamation-circle',
    color: 'danger',
    title: 'Couldn’t read the photo',
    message: 'Try another photo, or type the VIN.',
  },
  permissionDenied: {
    icon: 'camera',
    color: 'warning',
    title: 'Camera access is off',
    message: 'Allow it in Settings, choose a photo or type the VIN.',
  },
};

export function VinScanSheet({ getDraft, onSelect, onEnterManually, onClose }: VinScanSheetProps): ReactNode {
  const services = useServices();
  const { runAction } = useFeedback();
  const [result, setResult] = useState<Exclude<VinScanResult, { status: 'cancelled' }> | null>(null);
  const [activeSource, setActiveSource] = useState<ImageSource | null>(null);

  async function scanImage(source: ImageSource): Promise<void> {
    setActiveSource(source);
    const scanResult = await scanVin(services, source, getDraft?.());
    if (scanResult.status !== 'cancelled') setResult(scanResult);
    setActiveSource(null);
  }

  function selectVin(vin: string): void {
    onClose();
    onSelect(vin);
  }

  function enterManually(): void {
    onClose();
    onEnterManually();
  }

  return (
    <Sheet title="Scan VIN" icon={result ? undefined : 'barcode'} onClose={onClose}>
      {!result && <AppText color="textMuted">{VIN_LOCATION_HINT}</AppText>}
      {result?.status === 'found' && <VinCandidateList candidates={result.candidates} onSelect={selectVin} />}
      {result && result.status !== 'found' && (
        <Banner
          {...FAILURE_BANNERS[result.status]}
          action={
            result.status === 'permissionDenied'
              ? { label: 'Open Settings', onPress: () => runAction(services.system.openSettings) }
              : undefined
          }
        />
      )}
      <Button
        label="Take photo"
        icon="camera"
        variant={result?.status === 'found' ? 'secondary' : 'primary'}
        isBusy={activeSource === 'camera'}
        isDisabled={activeSource !== null}
        onPress={() => scanImage('camera')}
      />
      <Button
        label="Choose photo"
        icon="images"
        variant="secondary"
        isBusy={activeSource === 'library'}
        isDisabled={activeSource !== null}
        onPress={() => scanImage('library')}
      />
      {result && (
        <Button label="Enter manually" icon="keyboard" variant="secondary" onPress={enterManually} />
      )}
      <RecognitionDisclosure />
    </Sheet>
  );
}
