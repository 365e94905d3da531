import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { getFailureMessage } from '../../hooks/failureMessage';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';
import { StackHeader } from './StackHeader';
import { useDiscardGuard } from './useDiscardGuard';

/** `done` closes the form; `cancelled` keeps it open, as after a declined confirmation. */
export type FormOutcome = 'done' | 'cancelled';

interface FormScreenProps<Input extends FieldValues, Output> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel: string;
  onSubmit: (values: Output) => Promise<FormOutcome>;
  /** Adds a delete button to the header. */
  onDelete?: () => Promise<FormOutcome>;
  /** An `IconButton` for the header of a form without `onDelete`. */
  headerAction?: ReactNode;
  /** Returns the message for a failure whose cause is known, otherwise null. */
  describeFailure?: (error: unknown) => string | null;
  isScrollable?: boolean;
  children: ReactNode;
}

/** A modal form. It validates, saves once for a double tap, keeps the input on failure and guards unsaved changes. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  subtitle,
  form,
  submitLabel,
  onSubmit,
  onDelete,
  headerAction,
  describeFailure,
  isScrollable,
  children,
}: FormScreenProps<Input, Output>): ReactNode {
  const { system } = useServices();
  const { isDirty } = useFormState({ control: form.control });
  const leaveScreen = useDiscardGuard(isDirty);
  const navigation = useAppNavigation();
  const { isRunning, runExclusively } = useExclusiveAction();
  const [failure, setFailure] = useState<{ title: string; message: string } | null>(null);

  async function runFormAction(action: () => Promise<FormOutcome>, failureTitle: string): Promise<void> {
    // A saved form still receives taps during its closing transition.
    if (!navigation.isFocused()) return;
    await runExclusively(async () => {
      setFailure(null);
      try {
        if ((await action()) === 'done') leaveScreen();
      } catch (error) {
        system.logError(error);
        setFailure({
          title: failureTitle,
          message: getFailureMessage(error, describeFailure?.(error) ?? undefined),
        });
      }
    });
  }

  function submitForm(): Promise<void> {
    // The keyboard could cover the error of a field that takes no focus, such as a date.
    return form.handleSubmit(
      (values) => runFormAction(() => onSubmit(values), 'Couldn’t save'),
      () => Keyboard.dismiss(),
    )();
  }

  const deleteButton = onDelete && (
    <IconButton
      icon="trash"
      accessibilityLabel="Delete"
      onPress={() => runFormAction(onDelete, 'Couldn’t delete')}
    />
  );

  return (
    <Screen
      header={<StackHeader title={title} subtitle={subtitle} isModal action={deleteButton ?? headerAction} />}
      footer={
        <>
          {failure && <Banner {...failure} icon="exclamation-circle" color="danger" />}
          <Button label={submitLabel} isBusy={isRunning} onPress={submitForm} />
        </>
      }
      isScrollable={isScrollable}
    >
      {children}
    </Screen>
  );
}
