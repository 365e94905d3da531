import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { PickPurpose } from '../../domain/attachments/attachment';
import type { FormDraft } from '../../services/common/formDraft';
import type { RecoveredForm } from '../../services/common/recoverForm';

/** `useFormRecovery` adds this parameter to the route of any form that it reopens. */
export interface RecoveryParams {
  recoveredForm?: RecoveredForm;
}

export interface FormDraftState extends RecoveryParams {
  /** Returns the current route and fields, to be stored while a picker is open. */
  getDraft: (purpose: PickPurpose) => FormDraft;
}

/** Lets `form` survive Android ending the app behind a picker. Its fields and route parameters must be JSON values. */
export function useFormDraft<Fields extends FieldValues, Output>(
  form: UseFormReturn<Fields, unknown, Output>,
): FormDraftState {
  const route = useRoute<RouteProp<Record<string, RecoveryParams | undefined>>>();
  const { recoveredForm, ...routeParams } = route.params ?? {};
  const { getValues, reset } = form;

  useEffect(() => {
    if (recoveredForm) reset({ ...getValues(), ...recoveredForm.fields }, { keepDefaultValues: true });
  }, [getValues, recoveredForm, reset]);

  return {
    recoveredForm,
    getDraft: (purpose) => ({ routeName: route.name, routeParams, fields: getValues(), purpose }),
  };
}
