import { useRef, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { BottomSheet, sheetStyles, type BottomSheetProps } from '@/components/common/BottomSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormSubmission, type FormSubmissionOptions } from '@/hooks/useFormSubmission';
import { DiscardDialog } from './DiscardDialog';
import { FormBody } from './FormBody';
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
  const scrollViewRef = useRef<ScrollView>(null);

  return (
    <>
      <BottomSheet
        {...sheetProps}
        layout="fit"
        onClose={submission.isDirty ? discardDialog.open : onClose}
        footer={<SubmitButton label={submitLabel} submission={submission} />}
      >
        <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
          <FormBody
            scrollViewRef={scrollViewRef}
            submitCount={submission.submitCount}
            style={sheetStyles.content}
          >
            {children}
          </FormBody>
        </ScrollView>
      </BottomSheet>
      {discardDialog.isOpen && (
        <DiscardDialog onDiscard={onClose} onDismiss={discardDialog.close} />
      )}
      <LeaveGuard isDirty={submission.isDirty} isSavedRef={submission.isSavedRef} />
    </>
  );
}
