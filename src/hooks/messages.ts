import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/common/showToast';
import { useDependencies } from '@/dependencies/DependenciesContext';
import type { MessageDraft } from '@/domain/messages';
import {
  getMessageBodies,
  saveMessageTemplate,
  type MessageBodies,
  type MessageTemplate,
} from '@/services/messageTemplates';
import { sendMessage } from '@/services/sendMessage';
import { useProAccessCheck } from './plan';
import { useAsyncAction } from './useAsyncAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useServiceMutation, useWrite, type Mutation } from './useWrite';

export function useMessageBodiesQuery(): UseQueryResult<MessageBodies> {
  return useDatabaseQuery(['messages', 'bodies'], getMessageBodies);
}

export function useSaveMessageTemplate(): Mutation<MessageTemplate> {
  return useWrite(saveMessageTemplate);
}

/** Opens WhatsApp with a draft, or tells the user why it cannot. */
export function useSendMessage(): (draft: MessageDraft) => void {
  const { t } = useTranslation();
  const { messenger } = useDependencies();
  const checkProAccess = useProAccessCheck();
  const sendDraft = useServiceMutation(sendMessage);
  const linkOpening = useAsyncAction(messenger.openUrl);

  async function openChat(draft: MessageDraft): Promise<void> {
    if (!draft.phone) return showToast(t('messages.noPhoneReason'), { isError: true });
    if (!checkProAccess('whatsapp')) return;
    const { isOpened, url } = await sendDraft({ ...draft, phone: draft.phone });
    if (isOpened) return;
    showToast(t(draft.templateId ? 'messages.textCopied' : 'messages.phoneCopied'), {
      isError: true,
      actions: [{ label: t('messages.openLink'), onPress: () => linkOpening.run(url) }],
    });
  }

  return useAsyncAction(openChat, { hasCooldown: true }).run;
}
