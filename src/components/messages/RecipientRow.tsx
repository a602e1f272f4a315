import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Column';
import { Icon } from '@/components/common/Icon';
import { InitialsAvatar } from '@/components/common/InitialsAvatar';
import { listRowStyles } from '@/components/common/ListRow';
import { Touchable } from '@/components/common/Touchable';
import { colorTokens, radiusTokens, sizeTokens, spaceTokens } from '@/design/tokens';
import type { MessageDraft } from '@/domain/messages';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsNarrow } from '@/hooks/useIsNarrow';

export interface Recipient {
  name: string;
  caption: string;
  draft: MessageDraft;
  isSent: boolean;
  /** Why this owner may not need the message. */
  note?: string;
}

interface RecipientRowProps {
  recipient: Recipient;
  onSend: () => void;
}

export function RecipientRow({ recipient, onSend }: RecipientRowProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  const { name, caption, draft, isSent, note } = recipient;
  const contentColor = isSent ? 'success' : 'surface';

  return (
    <View style={[listRowStyles.row, hasLargeText && styles.stacked]}>
      {!isNarrow && <InitialsAvatar name={name} />}
      <Column fill={!hasLargeText} style={styles.details}>
        <AppText variant="rowTitle">{name}</AppText>
        <AppText variant="caption">{caption}</AppText>
        {!!note && (
          <AppText variant="label" color="info">
            {note}
          </AppText>
        )}
      </Column>
      {draft.phone ? (
        <Touchable
          label={t(isSent ? 'sendList.sendAgain' : 'sendList.sendTo', { name })}
          onPress={onSend}
          style={[styles.button, isSent && styles.sent]}
        >
          <Icon name={isSent ? 'checkmark' : 'logo-whatsapp'} size={17} color={contentColor} />
          <AppText variant="label" color={contentColor}>
            {t(isSent ? 'messages.notified' : 'sendList.send')}
          </AppText>
        </Touchable>
      ) : (
        <AppText variant="caption">{t('owners.noPhone')}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  details: { maxWidth: '100%' },
  button: {
    minHeight: sizeTokens.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spaceTokens.xs,
    paddingHorizontal: 14,
    borderRadius: radiusTokens.pill,
    backgroundColor: colorTokens.success,
  },
  sent: { backgroundColor: colorTokens.successSoft },
});
