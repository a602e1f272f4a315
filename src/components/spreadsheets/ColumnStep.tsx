import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { SelectField } from '@/components/common/form/SelectField';
import { Notice } from '@/components/common/Notice';
import { OptionSheet } from '@/components/common/OptionSheet';
import { ProgressDialog } from '@/components/common/ProgressDialog';
import { RowGroup } from '@/components/common/RowGroup';
import { StackScreen } from '@/components/common/StackScreen';
import { useDependencies } from '@/dependencies/DependenciesContext';
import { IMPORT_FIELDS } from '@/domain/spreadsheet/headers';
import {
  assignField,
  guessLayout,
  hasField,
  type Sheet,
  type SheetColumn,
  type SheetLayout,
} from '@/domain/spreadsheet/layout';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useProgressAction } from '@/hooks/useProgressAction';
import { joinDetails } from '@/i18n/listFormats';
import { previewImport, type ImportPreview } from '@/services/spreadsheets/importClients';
import { ColumnRow } from './ColumnRow';
import { ImportStepHeading } from './ImportStepHeading';

interface ColumnStepProps {
  sheet: Sheet;
  layout: SheetLayout;
  onChange: (layout: SheetLayout) => void;
  onPreview: (preview: ImportPreview) => void;
}

const HEADER_CHOICE_COUNT = 8;
const NO_HEADER_INDEX = -1;

export function ColumnStep({ sheet, layout, onChange, onPreview }: ColumnStepProps): ReactElement {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const [editedColumn, setEditedColumn] = useState<SheetColumn | null>(null);
  const headerSheet = useDisclosure();
  const previewing = useProgressAction(async (reportProgress) =>
    onPreview(await previewImport(dependencies, layout, reportProgress)),
  );
  const hasPetName = hasField(layout, 'petName');
  const headerIndex = sheet.rows.findIndex((row) => row === layout.headerRow);

  function getColumnTitle({ header, index }: SheetColumn): string {
    return header || t('spreadsheets.columns.untitled', { number: index + 1 });
  }

  function describeHeaderRow(rowIndex: number): string {
    const row = sheet.rows[rowIndex];
    return row
      ? joinDetails([t('spreadsheets.row', { rowNumber: row.rowNumber }), row.cells.find(Boolean)])
      : t('spreadsheets.columns.noHeader');
  }

  const footer = (
    <>
      {!hasPetName && <Notice tone="warning" message={t('spreadsheets.columns.missingPetName')} />}
      <ActionButton
        label={t('common.continue')}
        isDisabled={!hasPetName}
        onPress={previewing.run}
      />
    </>
  );

  return (
    <StackScreen title={t('spreadsheets.columns.title')} footer={footer}>
      <ImportStepHeading stepIndex={1} message={t('spreadsheets.columns.message')} />
      <RowGroup>
        {layout.columns.map((column) => (
          <ColumnRow
            key={column.index}
            title={getColumnTitle(column)}
            column={column}
            onPress={() => setEditedColumn(column)}
          />
        ))}
      </RowGroup>
      <SelectField
        label={t('spreadsheets.columns.headerRow')}
        value={describeHeaderRow(headerIndex)}
        placeholder=""
        icon="chevron-down"
        onPress={headerSheet.open}
      />
      <ProgressDialog title={t('spreadsheets.reading')} progress={previewing.progress} />
      {editedColumn && (
        <OptionSheet
          title={getColumnTitle(editedColumn)}
          subtitle={joinDetails(editedColumn.samples)}
          values={IMPORT_FIELDS}
          selectedValue={editedColumn.field}
          getLabel={(field) => t(`spreadsheets.fields.${field}`)}
          onSelect={(field) => onChange(assignField(layout, editedColumn.index, field))}
          onClose={() => setEditedColumn(null)}
        />
      )}
      {headerSheet.isOpen && (
        <OptionSheet
          title={t('spreadsheets.columns.headerRow')}
          values={[NO_HEADER_INDEX, ...sheet.rows.slice(0, HEADER_CHOICE_COUNT).keys()]}
          selectedValue={headerIndex}
          getLabel={describeHeaderRow}
          onSelect={(rowIndex) => onChange(guessLayout(sheet, sheet.rows[rowIndex] ?? null))}
          onClose={headerSheet.close}
        />
      )}
    </StackScreen>
  );
}
