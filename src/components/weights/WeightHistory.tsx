import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { Column } from '@/components/common/Column';
import { EmptyState } from '@/components/common/EmptyState';
import { FooterBar } from '@/components/common/FooterBar';
import { ListRow } from '@/components/common/ListRow';
import { PagedList } from '@/components/common/PagedList';
import { TopBar } from '@/components/common/TopBar';
import type { PetDetail, WeightMeasurement } from '@/domain/entities';
import { useSettings } from '@/hooks/settings';
import { useWeightListQuery } from '@/hooks/weights';
import { formatDate } from '@/i18n/dateFormats';
import { formatWeight } from '@/i18n/numberFormats';
import { WeightChart } from './WeightChart';
import { WeightSheet } from './WeightSheet';

interface WeightHistoryProps {
  pet: PetDetail;
}

const CHARTED_MEASUREMENT_COUNT = 24;

export function WeightHistory({ pet }: WeightHistoryProps): ReactElement {
  const { t } = useTranslation();
  const { region } = useSettings();
  const list = useWeightListQuery(pet.id);
  const [editedMeasurement, setEditedMeasurement] = useState<Partial<WeightMeasurement> | null>(
    null,
  );

  return (
    <Column fill>
      <TopBar title={t('weights.title', { name: pet.name })} />
      <PagedList
        isGrouped
        list={list}
        header={
          list.rows.length > 0 ? (
            <WeightChart measurements={list.rows.slice(0, CHARTED_MEASUREMENT_COUNT)} />
          ) : undefined
        }
        renderRow={(measurement) => (
          <ListRow
            title={formatWeight(measurement.weightKg, region)}
            caption={formatDate(measurement.measuredOn)}
            onPress={() => setEditedMeasurement(measurement)}
          />
        )}
        emptyState={
          <EmptyState
            appearance={{ icon: 'trending-up', tone: 'primary' }}
            title={t('weights.empty.title')}
            message={t('weights.empty.message')}
          />
        }
      />
      <FooterBar>
        <ActionButton
          icon="add"
          label={t('weights.add')}
          onPress={() => setEditedMeasurement({})}
        />
      </FooterBar>
      {editedMeasurement && (
        <WeightSheet
          petId={pet.id}
          measurement={editedMeasurement}
          onClose={() => setEditedMeasurement(null)}
        />
      )}
    </Column>
  );
}
