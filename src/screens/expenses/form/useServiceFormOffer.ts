import { StackActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDialogs } from '../../../components/overlay/DialogProvider';
import type { ExpenseFields } from '../../../domain/expenses/expenseFields';
import type { RecordFields } from '../../../domain/maintenance/serviceRecordForm';
import { useFeedback } from '../../../hooks/useFeedback';
import { useServices } from '../../../hooks/useRuntime';
import { useAppNavigation } from '../../../navigation/routes';
import { copyDraftAttachment } from '../../../services/attachments/draftAttachments';
import type { RecoveredForm } from '../../../services/common/recoverForm';
import type { RecoveryParams } from '../../common/useFormDraft';
import type { ExpenseEditor } from './useExpenseForm';

/**
 * Returns a function that offers to continue a scan in Log service. That form starts as if it had been recovered
 * with `fields`, and reads their last attachment itself.
 */
export function useServiceFormOffer({ form }: ExpenseEditor): (fields: ExpenseFields) => Promise<void> {
  const services = useServices();
  const navigation = useAppNavigation();
  const { requestConfirmation } = useDialogs();
  const { runAction } = useFeedback();
  const [serviceForm, setServiceForm] = useState<RecoveredForm | null>(null);

  // The effect runs after the reset form has rendered, when leaving no longer asks about discarding changes.
  useEffect(() => {
    if (!serviceForm) return;
    const params: RecoveryParams = { ...serviceForm.routeParams, recoveredForm: serviceForm };
    navigation.dispatch(StackActions.replace(serviceForm.routeName, params));
  }, [navigation, serviceForm]);

  async function openServiceForm(expenseFields: ExpenseFields): Promise<void> {
    const { vehicleId, date, odometer, amount, currency, note } = expenseFields;
    // This form deletes its own picked files when it closes.
    const attachments = await Promise.all(
      expenseFields.attachments.map((attachment) => copyDraftAttachment(services, attachment)),
    );
    const fields: Partial<RecordFields> = {
      date,
      odometer,
      cost: amount,
      currency,
      notes: note,
      attachments,
    };
    form.reset();
    setServiceForm({
      routeName: 'ServiceRecordForm',
      routeParams: { vehicleId },
      fields,
      purpose: 'scanReceipt',
      attachment: attachments.at(-1),
    });
  }

  return async function offerServiceForm(fields) {
    const isConfirmed = await requestConfirmation({
      title: 'Is this a workshop invoice?',
      message: 'Log it as a service to add its jobs to your history and complete their reminders.',
      confirmLabel: 'Log service',
      cancelLabel: 'Keep as expense',
    });
    if (isConfirmed) await runAction(() => openServiceForm(fields));
  };
}
