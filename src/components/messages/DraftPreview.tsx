import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import type { MessageDraft } from '@/domain/messages';
import { useMessageBodiesQuery } from '@/hooks/messages';
import { MessageBubble } from './MessageBubble';

interface DraftPreviewProps {
  draft: MessageDraft;
}

export function DraftPreview({ draft }: DraftPreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: bodies } = useMessageBodiesQuery();
  const { templateId, values } = draft;

  if (!bodies || !templateId) return null;
  return (
    <Card>
      <Section
        title={t('messages.message')}
        action={{
          label: t('common.edit'),
          onPress: () => router.navigate(`/message-templates/${templateId}`),
        }}
      >
        <MessageBubble body={bodies[templateId]} values={values} />
      </Section>
    </Card>
  );
}
