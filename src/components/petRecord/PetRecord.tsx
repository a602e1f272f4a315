import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/common/Column';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { ReminderList } from '@/components/reminders/ReminderList';
import { spaceTokens } from '@/design/tokens';
import type { PetOverview } from '@/services/overviews';
import { HistoryList } from './HistoryList';
import { PetActionBar } from './PetActionBar';
import { PetOverviewPanel } from './PetOverviewPanel';
import { PetToolbar } from './PetToolbar';

interface PetRecordProps {
  overview: PetOverview;
}

const TAB_NAMES = ['history', 'reminders', 'treatments'] as const;

export function PetRecord({ overview }: PetRecordProps): ReactElement {
  const { t } = useTranslation();
  const { pet } = overview;
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('history');

  const header = (
    <>
      <PetOverviewPanel overview={overview} onShowReminders={() => setTabName('reminders')} />
      <View style={styles.tabs}>
        <SegmentedTabs
          values={TAB_NAMES}
          selectedValue={tabName}
          getLabel={(name) => t(`petRecord.tabs.${name}`)}
          onSelect={setTabName}
        />
      </View>
    </>
  );

  return (
    <Column fill>
      <PetToolbar pet={pet} />
      {tabName === 'reminders' ? (
        <ReminderList petId={pet.id} header={header} />
      ) : (
        <HistoryList petId={pet.id} content={tabName} header={header} />
      )}
      {!pet.deceasedOn && <PetActionBar petId={pet.id} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spaceTokens.lg, paddingVertical: spaceTokens.md },
});
