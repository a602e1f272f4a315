import { useEffect, useEffectEvent, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { Column } from '@/components/common/Column';
import { FooterBar } from '@/components/common/FooterBar';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { PagedList } from '@/components/common/PagedList';
import { ProgressDialog } from '@/components/common/ProgressDialog';
import { SectionHeading } from '@/components/common/SectionHeading';
import { TopBar } from '@/components/common/TopBar';
import { useDependencies } from '@/dependencies/DependenciesContext';
import { spaceTokens } from '@/design/tokens';
import type { SheetLayout } from '@/domain/spreadsheet/layout';
import { useAreSettingsPending, useSettings } from '@/hooks/settings';
import { useImportClients } from '@/hooks/spreadsheets';
import { useProgressAction } from '@/hooks/useProgressAction';
import { appendCount, joinDetails } from '@/i18n/listFormats';
import {
  previewImport,
  type ImportPreview,
  type ImportResult,
} from '@/services/spreadsheets/importClients';
import { ImportStepHeading } from './ImportStepHeading';
import { ImportSummary } from './ImportSummary';

interface PreviewStepProps {
  layout: SheetLayout;
  preview: ImportPreview;
  onPreview: (preview: ImportPreview) => void;
  onImported: (result: ImportResult) => void;
}

export function PreviewStep({
  layout,
  preview,
  onPreview,
  onImported,
}: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { region } = useSettings();
  const areSettingsPending = useAreSettingsPending();
  const importClients = useImportClients();
  const { clients, counts } = preview;
  const errorRows = useMemo(
    () => clients.validationErrors.map((error, index) => ({ ...error, id: String(index) })),
    [clients],
  );

  const importing = useProgressAction(async (reportProgress) =>
    onImported(await importClients({ clients, reportProgress })),
  );
  const previewing = useProgressAction(async (reportProgress) =>
    onPreview(await previewImport(dependencies, layout, reportProgress)),
  );

  // The country decides how the phones are read.
  const isStale = preview.region !== region;
  const refreshPreview = useEffectEvent(previewing.run);
  useEffect(() => {
    if (isStale) void refreshPreview();
  }, [isStale]);

  const header = (
    <Column gap="lg" style={styles.header}>
      <ImportStepHeading stepIndex={2} message={t('spreadsheets.preview.message')} />
      <ImportSummary preview={preview} />
      <SectionHeading title={appendCount(t('spreadsheets.preview.problems'), errorRows.length)} />
    </Column>
  );

  return (
    <Column fill>
      <TopBar title={t('spreadsheets.preview.title')} />
      <PagedList
        isGrouped
        list={{ rows: errorRows }}
        header={header}
        renderRow={({ rowNumber, reason, header: columnHeader, value }) => (
          <ListRow
            title={joinDetails([t('spreadsheets.row', { rowNumber }), columnHeader])}
            caption={t(`spreadsheets.errors.${reason}`, { value })}
            captionLineCount={4}
          />
        )}
        emptyState={
          <Notice
            tone="success"
            icon="checkmark-circle"
            message={t('spreadsheets.preview.noProblems')}
          />
        }
      />
      <FooterBar>
        <ActionButton
          label={t('spreadsheets.preview.import', { count: counts.pets })}
          isDisabled={areSettingsPending || isStale || counts.pets + counts.owners === 0}
          onPress={importing.run}
        />
      </FooterBar>
      <ProgressDialog title={t('spreadsheets.reading')} progress={previewing.progress} />
      <ProgressDialog title={t('spreadsheets.importing')} progress={importing.progress} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spaceTokens.lg, paddingTop: spaceTokens.lg },
});
