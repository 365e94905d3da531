import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import type { PhotoFailure } from '../../services/documents/documentDraft';

const FAILURE_TEXTS: Record<PhotoFailure, { title: string; message: string }> = {
  permissionDenied: {
    title: 'Camera access is off',
    message: 'Allow it in Settings, or choose a photo from your library.',
  },
  storageFull: { title: 'Storage is full', message: 'Free up some space on your phone and try again.' },
  pickerFailed: {
    title: 'Couldn’t get the photo',
    message: 'The camera or photo library didn’t respond. Try again.',
  },
  unreadable: { title: 'Couldn’t read that photo', message: 'Take a new one, or choose another.' },
};

export function PhotoFailureBanner({ failure }: { failure: PhotoFailure }): ReactNode {
  const { system } = useServices();
  const { runAction } = useFeedback();
  if (failure !== 'permissionDenied')
    return <Banner {...FAILURE_TEXTS[failure]} icon="exclamation-circle" color="danger" />;

  return (
    <Banner
      {...FAILURE_TEXTS[failure]}
      icon="camera"
      color="warning"
      action={{ label: 'Open Settings', onPress: () => runAction(system.openSettings) }}
    />
  );
}
