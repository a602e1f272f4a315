import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackButton } from '@/components/common/BackButton';
import { Row } from '@/components/common/Row';
import { TabTitle } from '@/components/common/TabTitle';
import { Directory, type DirectoryListName } from '@/components/pets/Directory';

export default function SearchRoute(): ReactElement {
  const { t } = useTranslation();
  const [listName, setListName] = useState<DirectoryListName>('pets');
  const title = (
    <Row gap="md">
      <BackButton />
      <TabTitle title={t('common.search')} />
    </Row>
  );

  return <Directory title={title} listName={listName} onSelectList={setListName} focusesSearch />;
}
