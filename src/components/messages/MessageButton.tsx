import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Column';
import type { MessageDraft } from '@/domain/messages';
import { useSendMessage } from '@/hooks/messages';

interface MessageButtonProps {
  label: string;
  draft: MessageDraft;
}

export function MessageButton({ label, draft }: MessageButtonProps): ReactElement {
  const { t } = useTranslation();
  const sendMessage = useSendMessage();
  return (
    <Column gap="xs">
      <ActionButton
        variant="soft"
        tone="success"
        icon="logo-whatsapp"
        label={label}
        isDisabled={!draft.phone}
        onPress={() => sendMessage(draft)}
      />
      {!draft.phone && (
        <AppText variant="caption" isCentered>
          {t('messages.noPhoneReason')}
        </AppText>
      )}
    </Column>
  );
}
