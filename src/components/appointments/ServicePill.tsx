import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/common/Pill';
import { CARE_APPEARANCES } from '@/design/icons';
import type { Service } from '@/domain/entities';

interface ServicePillProps {
  service: Service;
  /** How many more services the pill stands for. */
  otherCount?: number;
}

export function ServicePill({ service, otherCount }: ServicePillProps): ReactElement {
  const { t } = useTranslation();
  const name = t(`care.names.${service}`);
  return (
    <Pill {...CARE_APPEARANCES[service]} label={otherCount ? `${name} +${otherCount}` : name} />
  );
}
