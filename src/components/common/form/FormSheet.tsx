import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { BottomSheet, type BottomSheetProps } from '@/components/common/BottomSheet';
import { SheetScrollView } from '@/components/common/SheetScrollView';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormSubmission, type FormSubmissionOptions } from '@/hooks/useFormSubmission';
import { DiscardDialog } from './DiscardDialog';
import { LeaveGuard } from './LeaveGuard';
import { SubmitButton } from './SubmitButton';

interface FormSheetProps<Values extends FieldValues, Output, Result>
  extends
    FormSubmissionOptions<Values, Output, Result>,
    Omit<BottomSheetProps, 'footer' | 'layout'> {
  submitLabel: string;
}

export function FormSheet<Values extends FieldValues, Output, Result>({
  form,
  onSubmit,
  onSaved,
  submitLabel,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps<Values, Output, Result>): ReactElement {
  const submission = useFormSubmission({ form, onSubmit, onSaved });
  const discardDialog = useDisclosure();

  return (
    <>
      <BottomSheet
        {...sheetProps}
        layout="fit"
        onClose={submission.isDirty ? discardDialog.open : onClose}
        footer={<SubmitButton label={submitLabel} submission={submission} />}
      >
        <SheetScrollView submitCount={submission.submitCount}>{children}</SheetScrollView>
      </BottomSheet>
      {discardDialog.isOpen && (
        <DiscardDialog onDiscard={onClose} onDismiss={discardDialog.close} />
      )}
      <LeaveGuard isDirty={submission.isDirty} isSavedRef={submission.isSavedRef} />
    </>
  );
}
