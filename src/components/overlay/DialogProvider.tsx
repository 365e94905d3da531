import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { AppText } from '../AppText';
import { Button, type ButtonVariant } from '../Button';
import { Overlay } from './Overlay';
import { OverlayToast } from './Toast';

interface DialogText {
  title: string;
  message: string;
  cancelLabel?: string;
}

interface ChoiceOptions<Value> extends DialogText {
  choices: { label: string; value: Value; variant?: ButtonVariant }[];
}

interface ConfirmationOptions extends DialogText {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface Dialogs {
  /** Resolves to null when the dialog is cancelled. */
  requestChoice: <Value>(options: ChoiceOptions<Value>) => Promise<Value | null>;
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
}

interface DialogProps extends ChoiceOptions<unknown> {
  onChoose: (choiceIndex: number) => void;
  onCancel: () => void;
}

const DialogContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogContext);
  if (!dialogs) throw new Error('useDialogs requires a DialogProvider');
  return dialogs;
}

function Dialog({
  title,
  message,
  choices,
  cancelLabel = 'Cancel',
  onChoose,
  onCancel,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [toastHeight, setToastHeight] = useState(0);
  // Equal margins keep the dialog centered, so that its buttons do not move when a toast appears.
  const marginVertical = Math.max(toastHeight, top + SPACING.large, bottom + SPACING.large);
  return (
    <Overlay accessibilityLabel={title} onClose={onCancel}>
      <View style={[styles.dialog, { marginVertical }]}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textMuted" style={styles.message}>
            {message}
          </AppText>
          {choices.map(({ label, variant }, index) => (
            <Button key={label} label={label} variant={variant} onPress={() => onChoose(index)} />
          ))}
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </ScrollView>
      </View>
      <OverlayToast onHeightChange={setToastHeight} />
    </Overlay>
  );
}

/** Shows requested dialogs one at a time, in request order. */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [queue, setQueue] = useState<DialogProps[]>([]);

  const dialogs = useMemo<Dialogs>(() => {
    function requestChoice<Value>(options: ChoiceOptions<Value>): Promise<Value | null> {
      return new Promise((resolve) => {
        const dialog: DialogProps = {
          ...options,
          onChoose: (choiceIndex) => closeDialog(options.choices[choiceIndex]?.value ?? null),
          onCancel: () => closeDialog(null),
        };

        function closeDialog(value: Value | null): void {
          setQueue((queuedDialogs) => queuedDialogs.filter((queuedDialog) => queuedDialog !== dialog));
          resolve(value);
        }

        setQueue((queuedDialogs) => [...queuedDialogs, dialog]);
      });
    }

    async function requestConfirmation({
      confirmLabel,
      isDestructive,
      ...text
    }: ConfirmationOptions): Promise<boolean> {
      const variant = isDestructive ? 'destructive' : 'primary';
      return (
        (await requestChoice({ ...text, choices: [{ label: confirmLabel, value: true, variant }] })) ?? false
      );
    }

    return { requestChoice, requestConfirmation };
  }, []);

  return (
    <DialogContext value={dialogs}>
      {children}
      {queue[0] && <Dialog {...queue[0]} />}
    </DialogContext>
  );
}

const useStyles = createStylesHook((palette) => ({
  dialog: {
    width: '88%',
    maxWidth: 380,
    flexShrink: 1,
    alignSelf: 'center',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    overflow: 'hidden',
  },
  content: { gap: SPACING.small, padding: 20 },
  message: { marginBottom: SPACING.small },
}));
