import { useRef, useState, type RefObject } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { t } from '@/i18n';
import { useAsyncAction } from './useAsyncAction';

export interface FormSubmissionOptions<Values extends FieldValues, Output, Result> {
  form: UseFormReturn<Values, unknown, Output>;
  onSubmit: (output: Output) => Promise<Result>;
  /** Must close the form: it accepts no second submission. */
  onSaved: (result: Result, output: Output) => void;
}

export interface FormSubmission {
  submit: () => void;
  isSubmitting: boolean;
  submitCount: number;
  /** Why the last save failed. The form keeps its input. */
  errorMessage: string | null;
  isDirty: boolean;
  isSavedRef: RefObject<boolean>;
  markAsSaved: () => void;
}

export function useFormSubmission<Values extends FieldValues, Output, Result>({
  form,
  onSubmit,
  onSaved,
}: FormSubmissionOptions<Values, Output, Result>): FormSubmission {
  const { isDirty, submitCount } = useFormState({ control: form.control });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isSavedRef = useRef(false);

  function markAsSaved(): void {
    isSavedRef.current = true;
  }

  async function saveOutput(output: Output): Promise<void> {
    // The button can still be tapped during the closing transition.
    if (isSavedRef.current) return;
    setErrorMessage(null);
    const result = await onSubmit(output);
    markAsSaved();
    onSaved(result, output);
  }

  function showError(message: string): void {
    setErrorMessage(message);
    AccessibilityInfo.announceForAccessibility(message);
  }

  const submit = form.handleSubmit(saveOutput, () =>
    AccessibilityInfo.announceForAccessibility(t('validation.announcement')),
  );
  const { run, isRunning } = useAsyncAction(() => submit(), { showError });

  return {
    submit: run,
    isSubmitting: isRunning,
    submitCount,
    errorMessage,
    isDirty,
    isSavedRef,
    markAsSaved,
  };
}
