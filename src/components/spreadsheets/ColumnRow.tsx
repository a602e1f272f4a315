import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Column';
import { Icon } from '@/components/common/Icon';
import { listRowStyles } from '@/components/common/ListRow';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import type { SheetColumn } from '@/domain/spreadsheet/layout';
import { joinDetails } from '@/i18n/listFormats';

interface ColumnRowProps {
  title: string;
  column: SheetColumn;
  onPress: () => void;
}

export function ColumnRow({ title, column, onPress }: ColumnRowProps): ReactElement {
  const { t } = useTranslation();
  const fieldName = t(`spreadsheets.fields.${column.field}`);
  const isOwnField = !['notes', 'ownerNotes', 'ignored'].includes(column.field);

  return (
    <Touchable label={`${title}: ${fieldName}`} onPress={onPress} style={listRowStyles.row}>
      <Column fill gap="xs">
        <Row wrap gap="xs" justify="space-between">
          <AppText variant="emphasis" numberOfLines={2}>
            {title}
          </AppText>
          <Pill tone={isOwnField ? 'success' : 'neutral'} label={fieldName} />
        </Row>
        <AppText variant="caption" numberOfLines={1}>
          {joinDetails(column.samples)}
        </AppText>
      </Column>
      <Icon name="chevron-down" size={18} color="neutral" />
    </Touchable>
  );
}
