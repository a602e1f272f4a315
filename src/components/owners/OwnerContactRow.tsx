import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/common/Column';
import { InitialsAvatar } from '@/components/common/InitialsAvatar';
import { ListRow } from '@/components/common/ListRow';
import { MenuSheet } from '@/components/common/MenuSheet';
import { RoundButton } from '@/components/common/RoundButton';
import { Row } from '@/components/common/Row';
import { useDependencies } from '@/dependencies/DependenciesContext';
import { MESSAGE_APPEARANCES } from '@/design/icons';
import type { MessageDraft } from '@/domain/messages';
import type { OwnerContact } from '@/domain/owners';
import { useSendMessage } from '@/hooks/messages';
import { useProAccessCheck } from '@/hooks/plan';
import { useSettings } from '@/hooks/settings';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { describePhone } from '@/i18n/descriptions';
import { buildBlankDraft } from '@/services/messageDrafts';

interface OwnerContactRowProps {
  owner: OwnerContact;
  /** The messages that the WhatsApp button offers, besides an empty chat. Omit it for no button. */
  drafts?: MessageDraft[];
  onPress?: () => void;
}

export function OwnerContactRow({ owner, drafts, onPress }: OwnerContactRowProps): ReactElement {
  const { t } = useTranslation();
  const { messenger } = useDependencies();
  const { region } = useSettings();
  const hasLargeText = useHasLargeText();
  const checkProAccess = useProAccessCheck();
  const sendMessage = useSendMessage();
  const messageMenu = useDisclosure();
  const call = useAsyncAction(() => messenger.openUrl(`tel:${owner.phone}`));

  const menuItems = [...(drafts ?? []), buildBlankDraft(owner)].map((draft) => {
    const name = draft.templateId ?? 'blank';
    return {
      ...MESSAGE_APPEARANCES[name],
      label: t(`messages.names.${name}`),
      onPress: () => sendMessage(draft),
    };
  });

  function openMessageMenu(): void {
    if (checkProAccess('whatsapp')) messageMenu.open();
  }

  return (
    <Row>
      <Column fill>
        <ListRow
          isDense
          title={owner.name}
          caption={describePhone(owner.phone, region)}
          leading={!hasLargeText && <InitialsAvatar name={owner.name} />}
          trailing={null}
          onPress={onPress}
        />
      </Column>
      <RoundButton
        label={t('owners.call', { name: owner.name })}
        icon="call-outline"
        isDisabled={!owner.phone}
        onPress={call.run}
      />
      {drafts && (
        <RoundButton
          label={t('messages.sendTo', { name: owner.name })}
          icon="logo-whatsapp"
          color="success"
          background="successSoft"
          isDisabled={!owner.phone}
          onPress={openMessageMenu}
        />
      )}
      {messageMenu.isOpen && (
        <MenuSheet
          title={t('messages.sendTo', { name: owner.name })}
          items={menuItems}
          onClose={messageMenu.close}
        />
      )}
    </Row>
  );
}
