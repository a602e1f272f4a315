import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipScroller } from '@/components/common/ChipScroller';
import { ChoiceChip } from '@/components/common/ChoiceChip';
import { FieldFrame } from '@/components/common/form/FieldFrame';
import type { TreatmentTemplate } from '@/domain/entities';
import { useProAccessCheck } from '@/hooks/plan';
import { useTreatmentTemplateListQuery } from '@/hooks/treatmentTemplates';

interface TemplateChipsProps {
  onApply: (template: TreatmentTemplate) => void;
}

export function TemplateChips({ onApply }: TemplateChipsProps): ReactElement {
  const { t } = useTranslation();
  const { data: templates = [] } = useTreatmentTemplateListQuery();
  const checkProAccess = useProAccessCheck();
  const [appliedTemplateId, setAppliedTemplateId] = useState<string>();

  function applyTemplate(template: TreatmentTemplate): void {
    if (!checkProAccess('templates')) return;
    setAppliedTemplateId(template.id);
    onApply(template);
  }

  return (
    <FieldFrame label={t('templates.chips')}>
      <ChipScroller>
        {templates.map((template) => (
          <ChoiceChip
            key={template.id}
            label={template.name}
            isSelected={template.id === appliedTemplateId}
            onPress={() => applyTemplate(template)}
          />
        ))}
        <ChoiceChip
          label={t('templates.createChip')}
          onPress={() => router.navigate('/treatment-templates/new')}
        />
      </ChipScroller>
    </FieldFrame>
  );
}
