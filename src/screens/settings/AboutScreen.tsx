import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import appConfig from '../../../app.json';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { RowContent } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { VehicleDrawing } from '../../components/VehicleDrawing';
import { Wordmark } from '../../components/Wordmark';
import { SPACING } from '../../theme/metrics';
import { StackHeader } from '../common/StackHeader';

export function AboutScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="About" />}>
      <View style={styles.identity}>
        <VehicleDrawing bodyType="sedan" color="amber" width={150} />
        <Wordmark />
        <AppText variant="caption">Version {appConfig.expo.version}</AppText>
      </View>
      <SectionHeader title="Privacy" />
      <ListGroup>
        <RowContent
          icon="lock"
          color="success"
          title="No account, no ads"
          caption="Your records are stored on this phone and in its own backup. Document photos stay out of that backup."
        />
        <RowContent
          icon="comment-dots"
          title="AI Chat is optional"
          caption="It sends nothing until you agree, and never your VIN or documents."
        />
        <RowContent
          icon="barcode"
          color="info"
          title="Scan VIN and Scan receipt"
          caption="The photo stays on this phone. Google’s text recognition library reports usage statistics to Google."
        />
      </ListGroup>
      <SectionHeader title="Credits" />
      <ListGroup>
        <RowContent title="VIN decoding" caption="Vehicle data: NHTSA vPIC. Not endorsed by NHTSA." />
        <RowContent
          title="Barlow typeface"
          caption="The Barlow Project Authors. SIL Open Font License 1.1."
        />
        <RowContent
          title="Font Awesome Free 5"
          caption="Fonticons, Inc. Icons CC BY 4.0, font SIL Open Font License 1.1."
        />
        <RowContent title="Currency names" caption="Unicode CLDR. Unicode License v3." />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.tiny, paddingVertical: SPACING.medium },
});
