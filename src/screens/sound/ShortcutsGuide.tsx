import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { shareSelectedSound } from '../../services/sound/soundFileService';
import { SPACING } from '../../theme/metrics';

const TITLE = 'Play when Dashkeep is closed';

const STEPS = [
  'Tap Share sound below, then Save to Files.',
  'In Shortcuts, open Automation and add a new one.',
  'Choose CarPlay, or Bluetooth and your car, then Run Immediately.',
  'Add the File action with your saved sound, followed by Play Sound.',
];

/** A row that opens the steps for an iOS Shortcuts automation. */
export function ShortcutsGuide(): ReactNode {
  const services = useServices();
  const { runAction } = useFeedback();
  const { runExclusively } = useExclusiveAction();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListGroup>
        <ListRow
          title={TITLE}
          caption="Set it up once in Shortcuts"
          icon="magic"
          color="insurance"
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && (
        <Sheet title={TITLE} onClose={() => setIsOpen(false)}>
          <AppText color="textMuted">
            Apple’s Shortcuts app can play your sound whenever your car connects.
          </AppText>
          {STEPS.map((step, index) => (
            <View key={step} accessible style={styles.step}>
              <AppText variant="amount" color="accentText">
                {index + 1}
              </AppText>
              <AppText style={styles.stepText}>{step}</AppText>
            </View>
          ))}
          <Footnote text="Then turn off “Play on car audio connect”, so that you don’t hear it twice." />
          <Button
            label="Share sound"
            icon="share-square"
            onPress={() =>
              runExclusively(() =>
                runAction(() => shareSelectedSound(services), 'The sound couldn’t be shared.'),
              )
            }
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.medium },
  stepText: { flex: 1 },
});
