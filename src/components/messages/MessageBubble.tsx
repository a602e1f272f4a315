import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { colorTokens, radiusTokens, spaceTokens } from '@/design/tokens';
import type { MessageValues } from '@/domain/messages';
import { useSettings } from '@/hooks/settings';
import { useToday } from '@/hooks/useClock';
import { composeMessage } from '@/services/messageTemplates';

interface MessageBubbleProps {
  body: string;
  values: MessageValues;
}

export function MessageBubble({ body, values }: MessageBubbleProps): ReactElement {
  return (
    <View style={styles.bubble}>
      <AppText testID="messages.preview">
        {composeMessage(body, values, useSettings(), useToday())}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    padding: spaceTokens.md,
    borderRadius: radiusTokens.button,
    borderBottomRightRadius: spaceTokens.xs,
    backgroundColor: colorTokens.successSoft,
  },
});
