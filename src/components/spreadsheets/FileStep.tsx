import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { MenuRow } from '@/components/common/MenuRow';
import { MenuSheet } from '@/components/common/MenuSheet';
import { Notice } from '@/components/common/Notice';
import { ProgressDialog } from '@/components/common/ProgressDialog';
import { RowGroup } from '@/components/common/RowGroup';
import { Section } from '@/components/common/Section';
import { StackScreen } from '@/components/common/StackScreen';
import { useDependencies } from '@/dependencies/DependenciesContext';
import type { Sheet, SheetLayout } from '@/domain/spreadsheet/layout';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useProgressAction } from '@/hooks/useProgressAction';
import { createSpreadsheetFile } from '@/services/spreadsheets/exportSpreadsheet';
import { openSheet, readSpreadsheet } from '@/services/spreadsheets/readSpreadsheet';

interface FileStepProps {
  onOpen: (sheet: Sheet, layout: SheetLayout) => void;
}

export function FileStep({ onOpen }: FileStepProps): ReactElement {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const [sheetChoices, setSheetChoices] = useState<Sheet[] | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const opening = useAsyncAction(async (sheet: Sheet) => onOpen(sheet, openSheet(sheet)), {
    showError: setErrorMessage,
  });

  const reading = useProgressAction(async (reportProgress) => {
    const file = await dependencies.fileGateway.pickFile();
    if (!file) return;
    setErrorMessage(null);
    await reportProgress(0.3);
    const sheets = await readSpreadsheet(file);
    if (sheets.length > 1) setSheetChoices(sheets);
    else await opening.run(sheets[0]);
  }, setErrorMessage);

  const spreadsheetExport = useProgressAction(async (reportProgress) =>
    dependencies.fileGateway.shareFile(await createSpreadsheetFile(dependencies, reportProgress)),
  );

  return (
    <StackScreen title={t('spreadsheets.title')}>
      <Section title={t('spreadsheets.importTitle')}>
        <Card>
          <MenuRow
            isDense
            title={t('spreadsheets.file.title')}
            caption={t('spreadsheets.file.limits')}
            icon="document-text-outline"
            tone="success"
          />
          <AppText color="neutral">{t('spreadsheets.file.message')}</AppText>
          {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
          <ActionButton
            icon="folder-open-outline"
            label={t('spreadsheets.file.pick')}
            onPress={reading.run}
          />
        </Card>
        <RowGroup>
          <MenuRow
            title={t('contacts.title')}
            caption={t('spreadsheets.contactsCaption')}
            icon="people-outline"
            tone="info"
            onPress={() => router.navigate('/owners/contacts')}
          />
        </RowGroup>
      </Section>
      <Section title={t('spreadsheets.export.title')}>
        <RowGroup>
          <MenuRow
            title={t('spreadsheets.export.action')}
            caption={t('spreadsheets.export.caption')}
            icon="share-outline"
            tone="primary"
            onPress={spreadsheetExport.run}
          />
        </RowGroup>
      </Section>
      <ProgressDialog title={t('spreadsheets.reading')} progress={reading.progress} />
      <ProgressDialog
        title={t('spreadsheets.export.progress')}
        progress={spreadsheetExport.progress}
      />
      {sheetChoices && (
        <MenuSheet
          title={t('spreadsheets.chooseSheet')}
          items={sheetChoices.map((sheet) => ({
            label: sheet.name,
            caption: t('spreadsheets.rowCount', { count: sheet.rows.length }),
            icon: 'grid-outline',
            tone: 'success',
            onPress: () => opening.run(sheet),
          }))}
          onClose={() => setSheetChoices(null)}
        />
      )}
    </StackScreen>
  );
}
