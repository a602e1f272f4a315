import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Toast from 'react-native-toast-message';
import { colorTokens, radiusTokens, shadowTokens, spaceTokens } from '@/design/tokens';
import { useToastStore } from '@/stores/toastStore';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { LinkButton } from './LinkButton';
import { Row } from './Row';
import type { ToastOptions } from './showToast';

interface ToastMessageProps extends ToastOptions {
  message: string | undefined;
}

export function ToastMessage({ message, isError, actions = [] }: ToastMessageProps): ReactElement {
  return (
    <Row
      wrap
      gap="md"
      lineGap="none"
      role="alert"

      style={styles.toast}
      onLayout={(event) => useToastStore.setState({ height: event.nativeEvent.layout.height })}
    >
      <Row style={styles.message}>
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          size={20}
          color={isError ? 'dangerOnDark' : 'progressOnDark'}
        />
        <AppText color="surface">{message}</AppText>
      </Row>
      <Row wrap gap="lg" lineGap="none" justify="flex-end" style={styles.actions}>
        {actions.map(({ label, onPress }) => (
          <LinkButton
            key={label}
            label={label}
            color="progressOnDark"
            cancelable={false}
            onPress={() => {
              Toast.hide();
              onPress();
            }}
          />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spaceTokens.lg,
    paddingHorizontal: spaceTokens.lg,
    paddingVertical: 2,
    borderRadius: radiusTokens.button,
    backgroundColor: colorTokens.text,
    boxShadow: shadowTokens.raised,
  },
  message: { flexShrink: 1, paddingVertical: spaceTokens.md },
  actions: { flexGrow: 1, flexShrink: 1 },
});
