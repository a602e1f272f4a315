import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/common/OptionSheet';
import { REGIONS } from '@/domain/regions';
import { useSettings, useUpdateSettings } from '@/hooks/settings';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { describeRegion } from '@/i18n/descriptions';

interface RegionSheetProps {
  onClose: () => void;
}

/** Changes the practice's region at once. */
export function RegionSheet({ onClose }: RegionSheetProps): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const update = useAsyncAction(useUpdateSettings());

  return (
    <OptionSheet
      title={t('settings.region.title')}
      subtitle={t('settings.region.caption')}
      values={REGIONS}
      selectedValue={settings.region}
      getLabel={describeRegion}
      onSelect={(region) => update.run({ region })}
      onClose={onClose}
    />
  );
}
