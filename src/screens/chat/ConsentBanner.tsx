import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import type { AiConsent } from '../../domain/chat/chat';
import { useActiveVehicle } from '../../hooks/useAppState';
import { useIsNarrowLayout, useIsSingleColumnLayout } from '../../theme/useScaledWidth';
import { usePrivacyActions } from './usePrivacyActions';

interface ConsentBannerProps {
  consent: AiConsent;
  providerName: string;
  onRequestConsent: () => void;
}

export function ConsentBanner({ consent, providerName, onRequestConsent }: ConsentBannerProps): ReactNode {
  const { revokeConsent } = usePrivacyActions();
  const vehicle = useActiveVehicle();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const isNarrow = useIsNarrowLayout();
  const hasLargeText = useIsSingleColumnLayout();
  const action = consent.isGranted
    ? { label: 'Revoke consent', onPress: revokeConsent }
    : { label: 'Give consent', onPress: onRequestConsent };

  // The banner does not scroll, so it yields its space when the messages and the input need it.
  if (isNarrow && isKeyboardVisible) return null;
  if (hasLargeText) return <Button variant="secondary" {...action} />;

  return consent.isGranted ? (
    <Banner
      icon="paper-plane"
      color="info"
      title={`Sharing with ${providerName}`}
      message={consent.sharesVehicleData && vehicle ? 'Messages and vehicle data' : 'Messages only'}
      action={action}
    />
  ) : (
    <Banner
      icon="lock"
      color="warning"
      title="AI Chat is off"
      message="Nothing is being sent"
      action={action}
    />
  );
}
