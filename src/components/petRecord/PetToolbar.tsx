import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '@/components/common/BackButton';
import { Column } from '@/components/common/Column';
import { MenuSheet } from '@/components/common/MenuSheet';
import { RoundButton } from '@/components/common/RoundButton';
import { Row } from '@/components/common/Row';
import { SPECIES_BACKGROUNDS } from '@/design/artwork/coats';
import { spaceTokens } from '@/design/tokens';
import type { PetDetail } from '@/domain/entities';
import { useSharePdf } from '@/hooks/pdf';
import { useProAccessCheck } from '@/hooks/plan';
import { useDisclosure } from '@/hooks/useDisclosure';
import { PetMenuButton } from './PetMenuButton';

interface PetToolbarProps {
  pet: PetDetail;
}

export function PetToolbar({ pet }: PetToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const checkProAccess = useProAccessCheck();
  const pdfSharing = useSharePdf();
  const pdfMenu = useDisclosure();

  function openPdfMenu(): void {
    if (checkProAccess('pdf')) pdfMenu.open();
  }

  return (
    <Row
      style={[
        styles.toolbar,
        { paddingTop: top + spaceTokens.md, backgroundColor: SPECIES_BACKGROUNDS[pet.species] },
      ]}
    >
      <Column fill>
        <BackButton />
      </Column>
      <RoundButton
        label={t('pdf.export')}
        icon="share-outline"
        background="surface"
        isDisabled={pdfSharing.isRunning}
        onPress={openPdfMenu}
      />
      <RoundButton
        label={t('pets.edit')}
        icon="create-outline"
        background="surface"
        onPress={() => router.navigate(`/pets/${pet.id}/edit`)}
      />
      <PetMenuButton pet={pet} />
      {pdfMenu.isOpen && (
        <MenuSheet
          title={t('pdf.export')}
          onClose={pdfMenu.close}
          items={[
            {
              label: t('pdf.titles.history'),
              caption: t('pdf.historyCaption'),
              icon: 'document-text-outline',
              tone: 'primary',
              onPress: () => pdfSharing.run({ kind: 'history', petId: pet.id }),
            },
            {
              label: t('pdf.titles.vaccinations'),
              caption: t('pdf.vaccinationsCaption'),
              icon: 'needle',
              tone: 'success',
              onPress: () => pdfSharing.run({ kind: 'vaccinations', petId: pet.id }),
            },
          ]}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spaceTokens.lg, paddingBottom: spaceTokens.sm },
});
