import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/common/RowGroup';
import { FREE_LIMITS, LIMITED_RESOURCES, PRO_FEATURES } from '@/domain/plans';
import { ComparisonRow } from './ComparisonRow';

export function PlanComparison(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ComparisonRow name="" free={t('plans.names.free')} pro={t('plans.names.pro')} isHeading />
      {LIMITED_RESOURCES.map((resource) => (
        <ComparisonRow
          key={resource}
          name={t(`plans.features.${resource}`)}
          free={String(FREE_LIMITS[resource])}
          pro={t('plans.unlimited')}
        />
      ))}
      <ComparisonRow name={t('backup.title')} free pro />
      {PRO_FEATURES.map((feature) => (
        <ComparisonRow key={feature} name={t(`plans.features.${feature}`)} free={false} pro />
      ))}
    </RowGroup>
  );
}
