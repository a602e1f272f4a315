import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '@/components/common/IconBadge';
import { ListRow } from '@/components/common/ListRow';
import { QueryContent } from '@/components/common/QueryContent';
import { RowGroup } from '@/components/common/RowGroup';
import { StackScreen } from '@/components/common/StackScreen';
import { ProGate } from '@/components/plans/ProGate';
import { MESSAGE_APPEARANCES } from '@/design/icons';
import { MESSAGE_TEMPLATE_IDS } from '@/domain/entities';
import { useMessageBodiesQuery } from '@/hooks/messages';

export default function MessageTemplateListRoute(): ReactElement {
  const { t } = useTranslation();
  const query = useMessageBodiesQuery();

  return (
    <ProGate feature="whatsapp">
      <StackScreen title={t('messages.title')}>
        <QueryContent query={query}>
          {(bodies) => (
            <RowGroup>
              {MESSAGE_TEMPLATE_IDS.map((id) => (
                <ListRow
                  key={id}
                  title={t(`messages.names.${id}`)}
                  caption={bodies[id]}
                  captionLineCount={2}
                  leading={<IconBadge {...MESSAGE_APPEARANCES[id]} />}
                  onPress={() => router.navigate(`/message-templates/${id}`)}
                />
              ))}
            </RowGroup>
          )}
        </QueryContent>
      </StackScreen>
    </ProGate>
  );
}
