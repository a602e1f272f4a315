import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Appearance } from '@/design/icons';
import { BottomSheet } from './BottomSheet';
import { MenuRow } from './MenuRow';

interface MenuItem extends Appearance {
  label: string;
  caption?: string;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  /** A `false` entry is an item that does not apply. */
  items: (MenuItem | false)[];
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View>
        {items
          .filter((item) => item !== false)
          .map(({ label, caption, icon, tone, onPress }) => (
            <MenuRow
              key={label}
              title={label}
              caption={caption}
              icon={icon}
              tone={tone}
              trailing={null}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </View>
    </BottomSheet>
  );
}
