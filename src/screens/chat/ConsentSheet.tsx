import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowContent } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { MAX_CONTEXT_MESSAGE_COUNT } from '../../domain/chat/chatApi';
import { getFailureMessage } from '../../hooks/failureMessage';
import { useServices } from '../../hooks/useRuntime';
import { grantConsent } from '../../services/chat/aiConsentService';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { useIsNarrowLayout } from '../../theme/useScaledWidth';
import { VehicleSharingRow } from './VehicleSharingRow';

interface ConsentSheetProps {
  providerName: string;
  onGranted: () => void;
  /** Also called when the sheet is dismissed. */
  onDecline: () => void;
}

export function ConsentSheet({ providerName, onGranted, onDecline }: ConsentSheetProps): ReactNode {
  const styles = useStyles();
  const services = useServices();
  const [sharesVehicleData, setSharesVehicleData] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const isNarrow = useIsNarrowLayout();

  async function saveConsent(): Promise<void> {
    try {
      await grantConsent(services, sharesVehicleData);
      onGranted();
    } catch (error) {
      services.system.logError(error);
      setFailureMessage(getFailureMessage(error));
    }
  }

  return (
    <Sheet title="Before you ask" icon={isNarrow ? undefined : 'comment-dots'} onClose={onDecline}>
      <AppText color="textMuted">
        Your questions go through Dashkeep’s server to an AI service run by {providerName}. Nothing is sent
        until you agree.
      </AppText>
      <View style={styles.disclosures}>
        <RowContent
          icon="paper-plane"
          color="info"
          title="What is sent"
          caption={`Your last ${MAX_CONTEXT_MESSAGE_COUNT} messages and, if you choose, your active vehicle’s data`}
        />
        <RowContent
          icon="lock"
          color="success"
          title="What is never sent"
          caption="Your VIN, documents and expenses"
        />
      </View>
      <View style={styles.sharing}>
        <VehicleSharingRow isOn={sharesVehicleData} onChange={setSharesVehicleData} />
      </View>
      {failureMessage !== null && (
        <Banner icon="exclamation-circle" color="danger" title="Couldn’t save" message={failureMessage} />
      )}
      <Button label="Agree and continue" onPress={saveConsent} />
      <Button label="Decline" variant="secondary" onPress={onDecline} />
    </Sheet>
  );
}

const useStyles = createStylesHook((palette) => ({
  // Cancels the rows' own padding.
  disclosures: { marginHorizontal: -SPACING.large, marginVertical: -SPACING.small },
  sharing: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.background,
  },
}));
