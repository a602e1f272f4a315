import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { Column } from '@/components/common/Column';
import { EmptyState } from '@/components/common/EmptyState';
import { FooterBar } from '@/components/common/FooterBar';
import { Notice } from '@/components/common/Notice';
import { PagedList } from '@/components/common/PagedList';
import { ProgressMeter } from '@/components/common/ProgressMeter';
import { Section } from '@/components/common/Section';
import { TopBar } from '@/components/common/TopBar';
import { ProGate } from '@/components/plans/ProGate';
import { spaceTokens } from '@/design/tokens';
import { useSendMessage } from '@/hooks/messages';
import type { Recipients } from '@/hooks/recipients';
import { DraftPreview } from './DraftPreview';
import { RecipientRow, type Recipient } from './RecipientRow';

interface SendListProps<Row> {
  listName: 'campaign' | 'confirmations' | 'overdue';
  recipients: Recipients<Row>;
  toRecipient: (row: Row) => Recipient;
  /** What selects the recipients, above the message. */
  children?: ReactNode;
}

/** Opens WhatsApp for one owner at a time. Progress is read from the records, so it survives a restart. */
export function SendList<Row extends { id: string }>({
  listName,
  recipients,
  toRecipient,
  children,
}: SendListProps<Row>): ReactElement {
  const { t } = useTranslation();
  const sendMessage = useSendMessage();
  const { sentCount = 0, totalCount = 0, nextRow } = recipients.progress ?? {};
  const previewedRow = nextRow ?? recipients.list.rows[0];
  const progressLabel = t('sendList.progress', { sentCount, count: totalCount });

  const header = (
    <Column gap="lg" style={styles.header}>
      {children}
      {previewedRow && <DraftPreview draft={toRecipient(previewedRow).draft} />}
      {totalCount > 0 && (
        <Section title={progressLabel}>
          <ProgressMeter label={progressLabel} fraction={sentCount / totalCount} />
        </Section>
      )}
    </Column>
  );

  function renderRecipient(row: Row): ReactElement {
    const recipient = toRecipient(row);
    return <RecipientRow recipient={recipient} onSend={() => sendMessage(recipient.draft)} />;
  }

  return (
    <ProGate feature="whatsapp">
      <Column fill>
        <TopBar title={t(`sendList.${listName}.title`)} />
        <PagedList
          isGrouped
          list={recipients.list}
          header={header}
          renderRow={renderRecipient}
          emptyState={
            <EmptyState
              appearance={{ icon: 'logo-whatsapp', tone: 'success' }}
              title={t(`sendList.${listName}.emptyTitle`)}
              message={t(`sendList.${listName}.emptyMessage`)}
            />
          }
        />
        {totalCount > 0 && (
          <FooterBar>
            {nextRow ? (
              <ActionButton
                icon="logo-whatsapp"
                label={t('sendList.sendNext')}
                onPress={() => sendMessage(toRecipient(nextRow).draft)}
              />
            ) : (
              <Notice
                tone="success"
                icon="checkmark-circle"
                message={t('sendList.finished', { count: totalCount - sentCount })}
              />
            )}
          </FooterBar>
        )}
      </Column>
    </ProGate>
  );
}

const styles = StyleSheet.create({
  header: { padding: spaceTokens.lg, paddingBottom: spaceTokens.md },
});
