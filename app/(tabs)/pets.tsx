import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabTitle } from '@/components/common/TabTitle';
import { Directory } from '@/components/pets/Directory';

export default function PetsRoute(): ReactElement {
  const { t } = useTranslation();
  const { list } = useLocalSearchParams<{ list?: string }>();

  return (
    <Directory
      title={<TabTitle title={t('pets.title')} />}
      listName={list === 'owners' ? list : 'pets'}
      onSelectList={(listName) => router.setParams({ list: listName })}
    />
  );
}
