import type { ReactElement } from 'react';
import { ActionButton } from '@/components/common/ActionButton';
import { Notice } from '@/components/common/Notice';
import type { FormSubmission } from '@/hooks/useFormSubmission';

interface SubmitButtonProps {
  label: string;
  submission: FormSubmission;
}

export function SubmitButton({ label, submission }: SubmitButtonProps): ReactElement {
  return (
    <>
      {submission.errorMessage !== null && (
        <Notice tone="danger" message={submission.errorMessage} />
      )}
      <ActionButton label={label} isLoading={submission.isSubmitting} onPress={submission.submit} />
    </>
  );
}
