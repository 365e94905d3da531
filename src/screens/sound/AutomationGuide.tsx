import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { DRIVE_LINK } from '../../domain/driving/appLinks';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { shareSelectedSound } from '../../services/sound/soundFileService';
import { SPACING } from '../../theme/metrics';

const TITLE = 'Play when Dashkeep is closed';

const SHORTCUTS_STEPS = [
  'In Shortcuts, open Automation and add a new one.',
  'Choose CarPlay, or Bluetooth and your car, then Run Immediately.',
  'Add the Open URLs action, with this link:',
];

const ROUTINE_STEPS = [
  'Open your phone’s automation app, such as Modes and Routines or Tasker.',
  'Add a routine that starts when your car’s Bluetooth connects.',
  'Add the action that opens a link or a web address, with this link:',
];

/** A Shortcuts automation can also play the sound as a file, which needs no unlocking. */
function SoundFileOption(): ReactNode {
  const services = useServices();
  const { runAction } = useFeedback();
  const { runExclusively } = useExclusiveAction();
  return (
    <>
      <Footnote text="A locked iPhone asks you to unlock it first. For the sound alone, share it to Files and use the File and Play Sound actions instead. Then turn off “Play on car audio connect”, so that you don’t hear it twice." />
      <Button
        label="Share sound"
        icon="share-square"
        variant="secondary"
        onPress={() =>
          runExclusively(() => runAction(() => shareSelectedSound(services), 'The sound couldn’t be shared.'))
        }
      />
    </>
  );
}

/** A row that opens the steps for an iOS Shortcuts automation or an Android routine. */
export function AutomationGuide(): ReactNode {
  const isAndroid = Platform.OS === 'android';
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListGroup>
        <ListRow
          title={TITLE}
          caption={isAndroid ? 'Set it up once as a routine' : 'Set it up once in Shortcuts'}
          icon="magic"
          color="insurance"
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && (
        <Sheet title={TITLE} onClose={() => setIsOpen(false)}>
          <AppText color="textMuted">
            Your phone can open Driving Mode whenever your car connects. With “Play on car audio connect” on,
            your sound plays too.
          </AppText>
          {(isAndroid ? ROUTINE_STEPS : SHORTCUTS_STEPS).map((step, index) => (
            <View key={step} accessible style={styles.step}>
              <AppText variant="amount" color="accentText">
                {index + 1}
              </AppText>
              <AppText style={styles.stepText}>{step}</AppText>
            </View>
          ))}
          <Card>
            <AppText selectable variant="subheading" color="accentText" style={styles.link}>
              {DRIVE_LINK}
            </AppText>
          </Card>
          {!isAndroid && <SoundFileOption />}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.medium },
  link: { textAlign: 'center' },
  stepText: { flex: 1 },
});
