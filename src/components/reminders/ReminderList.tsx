import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { EmptyState } from '@/components/common/EmptyState';
import { GroupedCell } from '@/components/common/GroupedCell';
import { PagedList } from '@/components/common/PagedList';
import type { ReminderSection } from '@/domain/reminders';
import { useSendMessage } from '@/hooks/messages';
import type { ReminderGroup } from '@/hooks/reminders';
import { buildReminderDraft } from '@/services/messageDrafts';
import { ReminderGroupRow } from './ReminderGroupRow';
import { ReminderHeading } from './ReminderHeading';
import { ReminderListItem } from './ReminderListItem';
import { useReminderCompletion } from './useReminderCompletion';
import { useReminderItems, type ReminderItem } from './useReminderItems';

interface ReminderListProps {
  section?: ReminderSection;
  petId?: string;
  header?: ReactElement;
}

export function ReminderList({ section, petId, header }: ReminderListProps): ReactElement {
  const { t } = useTranslation();
  const [expandedGroup, setExpandedGroup] = useState<ReminderGroup | null>(null);
  const list = useReminderItems({ section, petId, expandedGroup });
  const { completeReminder, completeOverdueGroup } = useReminderCompletion();
  const sendMessage = useSendMessage();

  function renderCellContent(
    item: ReminderItem & { kind: 'reminder' | 'group' | 'more' },
  ): ReactElement {
    switch (item.kind) {
      case 'more':
        return <ActionButton variant="text" label={t('common.showMore')} onPress={item.loadMore} />;
      case 'group': {
        const { reminder, rowCount, isExpanded, treatmentId } = item;
        return (
          <ReminderGroupRow
            firstReminder={reminder}
            rowCount={rowCount}
            isExpanded={isExpanded}
            onToggle={() =>
              setExpandedGroup(isExpanded ? null : { section: item.section, treatmentId })
            }
            onCompleteAll={
              item.section === 'overdue' ? () => completeOverdueGroup(treatmentId) : undefined
            }
          />
        );
      }
      case 'reminder':
        return (
          <ReminderListItem
            reminder={item.reminder}
            showsPet={!petId}
            onComplete={() => completeReminder(item.reminder)}
            onSendMessage={() => sendMessage(buildReminderDraft(item.reminder))}
          />
        );
    }
  }

  function renderItem(item: ReminderItem, index: number): ReactElement {
    if (item.kind === 'heading')
      return <ReminderHeading section={item.section} petId={petId} isFirst={index === 0} />;
    return (
      <GroupedCell
        isFirst={list.rows[index - 1]?.kind === 'heading'}
        isLast={list.rows[index + 1]?.section !== item.section}
        isDanger={item.section === 'overdue'}
      >
        <View testID={`reminders.${item.section}.${item.kind}`}>{renderCellContent(item)}</View>
      </GroupedCell>
    );
  }

  const emptyState = (
    <EmptyState
      isCompact={Boolean(petId)}
      appearance={{ icon: 'notifications', tone: 'accent' }}
      title={t(`reminders.empty.${section ?? 'all'}`)}
      message={t('reminders.empty.message')}
    >
      {!petId && (
        <ActionButton
          variant="soft"
          label={t('reminders.create')}
          onPress={() => router.navigate('/reminders/new')}
        />
      )}
    </EmptyState>
  );
  return (
    <PagedList
      list={list}
      header={header}
      scrollResetKey={section}
      renderRow={renderItem}
      getItemType={({ kind }) => kind}
      emptyState={emptyState}
    />
  );
}
