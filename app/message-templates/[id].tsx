import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordLoader } from '@/components/common/RecordLoader';
import { MessageTemplateEditor } from '@/components/messages/MessageTemplateEditor';
import { ProGate } from '@/components/plans/ProGate';
import { MESSAGE_TEMPLATE_IDS } from '@/domain/entities';
import { useMessageBodiesQuery } from '@/hooks/messages';
import { useRouteId } from '@/hooks/useRouteParams';

export default function EditMessageTemplateRoute(): ReactElement {
  const { t } = useTranslation();
  const query = useMessageBodiesQuery();
  const routeId = useRouteId();
  const id = MESSAGE_TEMPLATE_IDS.find((candidate) => candidate === routeId);

  if (!id) return <Redirect href="/message-templates" />;
  return (
    <ProGate feature="whatsapp">
      <RecordLoader title={t('messages.title')} query={query}>
        {(bodies) => <MessageTemplateEditor template={{ id, body: bodies[id] }} />}
      </RecordLoader>
    </ProGate>
  );
}
