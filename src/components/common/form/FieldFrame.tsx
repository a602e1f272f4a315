import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { LinkButton, type LinkButtonProps } from '@/components/common/LinkButton';
import { Row } from '@/components/common/Row';
import { InvalidFieldsContext } from './InvalidFieldsContext';

export interface FieldProps {
  label: string;
  action?: LinkButtonProps;
  caption?: string;
  error?: string;
}

interface FieldFrameProps extends FieldProps {
  children: ReactNode;
}

/** The label above a control, and its error or caption below. */
export function FieldFrame({
  label,
  action,
  caption,
  error,
  children,
}: FieldFrameProps): ReactElement {
  const invalidFields = use(InvalidFieldsContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!error || !view) return;
    invalidFields?.add(view);
    return () => {
      invalidFields?.delete(view);
    };
  }, [error, invalidFields]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.frame}>
      <Row wrap justify="space-between" style={styles.heading}>
        <AppText variant="label">{label}</AppText>
        {action && <LinkButton {...action} isInline />}
      </Row>
      {children}
      {!!error && (
        <AppText variant="caption" color="danger" role="alert">
          {error}
        </AppText>
      )}
      {!error && !!caption && <AppText variant="caption">{caption}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  // Keeps the lower part of the action's touch target above the control.
  heading: { zIndex: 1, pointerEvents: 'box-none' },
});
