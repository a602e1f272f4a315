import type { ReactElement } from 'react';
import { LinkButton } from '@/components/common/LinkButton';
import { useSettings } from '@/hooks/settings';
import { useDisclosure } from '@/hooks/useDisclosure';
import { describeRegion } from '@/i18n/descriptions';
import { RegionSheet } from './RegionSheet';

/** Shows the country that phone numbers are read in, one tap from being changed. */
export function RegionLink(): ReactElement {
  const { region } = useSettings();
  const sheet = useDisclosure();
  return (
    <>
      <LinkButton icon="globe-outline" label={describeRegion(region)} onPress={sheet.open} />
      {sheet.isOpen && <RegionSheet onClose={sheet.close} />}
    </>
  );
}
