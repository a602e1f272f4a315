import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { MenuSheet } from '@/components/common/MenuSheet';
import { showToast } from '@/components/common/showToast';
import { Touchable } from '@/components/common/Touchable';
import { useDependencies } from '@/dependencies/DependenciesContext';
import type { PhotoOrigin } from '@/dependencies/photoSource';
import { AVATAR_RADIUS_RATIO } from '@/design/artwork/SpeciesFace';
import { colorTokens } from '@/design/tokens';
import { usePetPhotoQuery } from '@/hooks/pets';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { SquarePhoto } from './SquarePhoto';

interface PhotoFieldProps {
  /** Empty for a new pet. */
  petId: string;
  /** Undefined keeps the stored photo, and null removes it. */
  value: string | null | undefined;
  onChange: (jpegBase64: string | null) => void;
}

const SIZE = 74;

export function PhotoField({ petId, value, onChange }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { photoSource, systemSettings } = useDependencies();
  const { data: storedPhoto } = usePetPhotoQuery(petId);
  const menu = useDisclosure();
  const photo = value === undefined ? storedPhoto : value;

  const picking = useAsyncAction(async (origin: PhotoOrigin) => {
    const result = await photoSource.pickPhoto(origin);
    if (result.status === 'picked') onChange(result.jpegBase64);
    if (result.status === 'denied') {
      showToast(t('pets.photo.denied'), {
        isError: true,
        actions: [{ label: t('common.openSettings'), onPress: systemSettings.openAppSettings }],
      });
    }
  });

  return (
    <>
      <Touchable
        label={t(photo ? 'pets.photo.change' : 'pets.photo.add')}
        onPress={menu.open}
        style={!photo && styles.placeholder}
      >
        {photo ? (
          <SquarePhoto jpegBase64={photo} size={SIZE} />
        ) : (
          <>
            <Icon name="camera-outline" size={24} />
            <AppText variant="pill" color="primary" maxFontSizeMultiplier={1}>
              {t('pets.photo.title')}
            </AppText>
          </>
        )}
      </Touchable>
      {menu.isOpen && (
        <MenuSheet
          title={t('pets.photo.title')}
          onClose={menu.close}
          items={[
            {
              label: t('pets.photo.camera'),
              icon: 'camera-outline',
              tone: 'primary',
              onPress: () => picking.run('camera'),
            },
            {
              label: t('pets.photo.library'),
              icon: 'images-outline',
              tone: 'info',
              onPress: () => picking.run('library'),
            },
            !!photo && {
              label: t('pets.photo.remove'),
              icon: 'trash-outline',
              tone: 'danger',
              onPress: () => onChange(null),
            },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colorTokens.neutral,
    borderRadius: SIZE * AVATAR_RADIUS_RATIO,
    backgroundColor: colorTokens.surface,
  },
});
