import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { EmptyState } from '@/components/common/EmptyState';
import { openTab } from '@/components/common/openTab';
import { showToast } from '@/components/common/showToast';
import { StackScreen } from '@/components/common/StackScreen';
import { useUndoImport } from '@/hooks/spreadsheets';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { describeCounts } from '@/i18n/descriptions';
import type { ImportResult } from '@/services/spreadsheets/importClients';

interface ResultStepProps {
  result: ImportResult;
  onUndone: () => void;
}

export function ResultStep({ result, onUndone }: ResultStepProps): ReactElement {
  const { t } = useTranslation();
  const undoImport = useUndoImport();

  const undo = useAsyncAction(async () => {
    await undoImport(result);
    onUndone();
    showToast(t('spreadsheets.result.undone'));
  });

  return (
    <StackScreen title={t('spreadsheets.importTitle')}>
      <EmptyState
        appearance={{ icon: 'checkmark-circle', tone: 'success' }}
        title={t('spreadsheets.result.title')}
        message={t('spreadsheets.result.message', { counts: describeCounts(result.counts) })}
      >
        <ActionButton label={t('spreadsheets.result.seePets')} onPress={() => openTab('/pets')} />
        <ActionButton
          variant="text"
          label={t('spreadsheets.result.undo')}
          isLoading={undo.isRunning}
          onPress={undo.run}
        />
      </EmptyState>
    </StackScreen>
  );
}
