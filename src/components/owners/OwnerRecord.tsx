import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Column';
import { EmptyState } from '@/components/common/EmptyState';
import { FooterBar } from '@/components/common/FooterBar';
import { LabeledValue } from '@/components/common/LabeledValue';
import { PagedList } from '@/components/common/PagedList';
import { RoundButton } from '@/components/common/RoundButton';
import { Row } from '@/components/common/Row';
import { SectionHeading } from '@/components/common/SectionHeading';
import { TopBar } from '@/components/common/TopBar';
import { CascadeDeleteDialog } from '@/components/pets/CascadeDeleteDialog';
import { PetListItem } from '@/components/pets/PetListItem';
import { spaceTokens } from '@/design/tokens';
import { useDeleteOwner } from '@/hooks/owners';
import { useOwnerPetsQuery } from '@/hooks/pets';
import { useDisclosure } from '@/hooks/useDisclosure';
import { buildCampaignDraft } from '@/services/messageDrafts';
import type { OwnerOverview } from '@/services/overviews';
import { OwnerContactRow } from './OwnerContactRow';
import { OwnerFigures } from './OwnerFigures';

interface OwnerRecordProps {
  overview: OwnerOverview;
}

export function OwnerRecord({ overview }: OwnerRecordProps): ReactElement {
  const { t } = useTranslation();
  const { owner } = overview;
  const petList = useOwnerPetsQuery(owner.id);
  const deleteOwner = useDeleteOwner();
  const deleteDialog = useDisclosure();

  const livingPetNames = petList.rows.filter((pet) => !pet.deceasedOn).map(({ name }) => name);
  const hasOnlyDeceasedPets = petList.rows.length > 0 && livingPetNames.length === 0;

  const actions = (
    <Row>
      <RoundButton
        label={t('owners.edit')}
        icon="create-outline"
        onPress={() => router.navigate(`/owners/${owner.id}/edit`)}
      />
      <RoundButton
        label={t('owners.delete')}
        icon="trash-outline"
        color="danger"
        background="dangerSoft"
        onPress={deleteDialog.open}
      />
    </Row>
  );
  const header = (
    <Column gap="lg" style={styles.header}>
      <Card>
        <OwnerContactRow
          owner={owner}
          drafts={hasOnlyDeceasedPets ? [] : [buildCampaignDraft(owner, livingPetNames)]}
        />
        <OwnerFigures overview={overview} />
        <LabeledValue label={t('common.notes')} value={owner.notes} />
      </Card>
      <SectionHeading title={t('pets.title')} />
    </Column>
  );

  return (
    <Column fill>
      <TopBar title={t('owners.owner')} action={actions} />
      <PagedList
        isGrouped
        list={petList}
        header={header}
        renderRow={(pet) => (
          <PetListItem
            pet={pet}
            showsOwner={false}
            onPress={() => router.navigate(`/pets/${pet.id}`)}
          />
        )}
        emptyState={
          <EmptyState
            isCompact
            title={t('owners.noPets.title')}
            message={t('owners.noPets.message')}
          />
        }
      />
      <FooterBar>
        <ActionButton
          icon="add"
          label={t('pets.add')}
          onPress={() => router.navigate({ pathname: '/pets/new', params: { ownerId: owner.id } })}
        />
      </FooterBar>
      {deleteDialog.isOpen && (
        <CascadeDeleteDialog
          name={owner.name}
          target={{ ownerId: owner.id }}
          onDelete={() => deleteOwner(owner.id)}
          onClose={deleteDialog.close}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spaceTokens.lg, paddingTop: spaceTokens.lg },
});
