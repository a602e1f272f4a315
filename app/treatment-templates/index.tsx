import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { Column } from '@/components/common/Column';
import { EmptyState } from '@/components/common/EmptyState';
import { FooterBar } from '@/components/common/FooterBar';
import { IconBadge } from '@/components/common/IconBadge';
import { ListRow } from '@/components/common/ListRow';
import { PagedList } from '@/components/common/PagedList';
import { TopBar } from '@/components/common/TopBar';
import { ProGate } from '@/components/plans/ProGate';
import { CARE_APPEARANCES } from '@/design/icons';
import { useTreatmentTemplateListQuery } from '@/hooks/treatmentTemplates';
import { describeMedication } from '@/i18n/descriptions';
import { joinWithAnd } from '@/i18n/listFormats';

export default function TemplateListRoute(): ReactElement {
  const { t } = useTranslation();
  const query = useTreatmentTemplateListQuery();

  return (
    <ProGate feature="templates">
      <Column fill>
        <TopBar title={t('templates.chips')} />
        <PagedList
          isGrouped
          list={{ rows: query.data ?? [], query }}
          renderRow={({ id, name, medications }) => (
            <ListRow
              title={name}
              caption={joinWithAnd(medications.map(describeMedication))}
              leading={<IconBadge {...CARE_APPEARANCES.medication} />}
              onPress={() => router.navigate(`/treatment-templates/${id}`)}
            />
          )}
          emptyState={
            <EmptyState
              appearance={CARE_APPEARANCES.medication}
              title={t('templates.empty.title')}
              message={t('templates.empty.message')}
            />
          }
        />
        <FooterBar>
          <ActionButton
            icon="add"
            label={t('templates.new')}
            onPress={() => router.navigate('/treatment-templates/new')}
          />
        </FooterBar>
      </Column>
    </ProGate>
  );
}
