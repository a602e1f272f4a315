import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/common/Column';
import { DeleteButton } from '@/components/common/DeleteButton';
import { FooterBar } from '@/components/common/FooterBar';
import { goBackWithToast } from '@/components/common/goBack';
import { TopBar } from '@/components/common/TopBar';
import { spaceTokens } from '@/design/tokens';
import { useFormSubmission, type FormSubmissionOptions } from '@/hooks/useFormSubmission';
import { FormBody } from './FormBody';
import { LeaveGuard } from './LeaveGuard';
import { SubmitButton } from './SubmitButton';

interface Deletion {
  label: string;
  message: string;
  successMessage: string;
  onDelete: () => Promise<void>;
}

interface FormScreenProps<Values extends FieldValues, Output, Result> extends FormSubmissionOptions<
  Values,
  Output,
  Result
> {
  title: string;
  submitLabel: string;
  /** Stays visible above the Save button. */
  footerNotice?: ReactNode;
  /** Adds a delete button to the top bar. */
  deletion?: Deletion;
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues, Output, Result>({
  title,
  submitLabel,
  footerNotice,
  deletion,
  children,
  ...options
}: FormScreenProps<Values, Output, Result>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const submission = useFormSubmission(options);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  const deleteButton = deletion && (
    <DeleteButton
      isIconOnly
      label={deletion.label}
      message={deletion.message}
      onDelete={deletion.onDelete}
      onDeleted={() => {
        submission.markAsSaved();
        goBackWithToast(deletion.successMessage);
      }}
    />
  );

  return (
    <Column fill>
      <TopBar title={title} action={deleteButton} />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + spaceTokens.xl}
        keyboardShouldPersistTaps="handled"
      >
        <FormBody
          scrollViewRef={scrollViewRef}
          submitCount={submission.submitCount}
          style={styles.body}
        >
          {children}
        </FormBody>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <FooterBar>
          {footerNotice}
          <SubmitButton label={submitLabel} submission={submission} />
        </FooterBar>
      </KeyboardStickyView>
      <LeaveGuard isDirty={submission.isDirty} isSavedRef={submission.isSavedRef} />
    </Column>
  );
}

const styles = StyleSheet.create({ body: { gap: spaceTokens.lg, padding: spaceTokens.lg } });
