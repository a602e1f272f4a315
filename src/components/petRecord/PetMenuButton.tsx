import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/common/MenuSheet';
import { RoundButton } from '@/components/common/RoundButton';
import { showToast } from '@/components/common/showToast';
import { CascadeDeleteDialog } from '@/components/pets/CascadeDeleteDialog';
import type { PetDetail } from '@/domain/entities';
import { useDeletePet, useUnmarkPetDeceased } from '@/hooks/pets';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { DeceasedDialog } from './DeceasedDialog';

interface PetMenuButtonProps {
  pet: PetDetail;
}

export function PetMenuButton({ pet }: PetMenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const [overlay, setOverlay] = useState<'menu' | 'deceased' | 'delete' | null>(null);
  const deletePet = useDeletePet();
  const unmarkPetDeceased = useUnmarkPetDeceased();

  const unmarking = useAsyncAction(async () => {
    await unmarkPetDeceased(pet.id);
    showToast(t('petRecord.deceased.unmarked', { name: pet.name }));
  });

  function closeOverlay(): void {
    setOverlay(null);
  }

  return (
    <>
      <RoundButton
        label={t('common.moreOptions')}
        icon="ellipsis-horizontal"
        background="surface"
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <MenuSheet
          title={pet.name}
          onClose={closeOverlay}
          items={[
            pet.deceasedOn
              ? {
                  label: t('petRecord.deceased.unmark'),
                  icon: 'arrow-undo-outline',
                  tone: 'primary',
                  onPress: unmarking.run,
                }
              : {
                  label: t('petRecord.deceased.mark'),
                  caption: t('petRecord.deceased.caption'),
                  icon: 'heart-outline',
                  tone: 'neutral',
                  onPress: () => setOverlay('deceased'),
                },
            {
              label: t('pets.delete'),
              icon: 'trash-outline',
              tone: 'danger',
              onPress: () => setOverlay('delete'),
            },
          ]}
        />
      )}
      {overlay === 'deceased' && <DeceasedDialog pet={pet} onClose={closeOverlay} />}
      {overlay === 'delete' && (
        <CascadeDeleteDialog
          name={pet.name}
          target={{ petId: pet.id }}
          onDelete={() => deletePet(pet.id)}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
