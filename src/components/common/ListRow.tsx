import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizeTokens, spaceTokens, type ColorName } from '@/design/tokens';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  caption?: string | null;
  captionColor?: ColorName;
  captionLineCount?: number;
  /** No vertical padding, for a row that its parent spaces. */
  isDense?: boolean;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  caption,
  captionColor,
  captionLineCount,
  isDense,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="neutral" />,
}: ListRowProps): ReactElement {
  const style = [listRowStyles.row, isDense && listRowStyles.dense];
  const content = (
    <>
      {leading}
      <Column fill>
        <AppText variant="rowTitle" color={titleColor}>
          {title}
        </AppText>
        {!!caption && (
          <AppText
            variant={captionColor ? 'label' : 'caption'}
            color={captionColor}
            numberOfLines={captionLineCount}
          >
            {caption}
          </AppText>
        )}
      </Column>
      {trailing}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable label={caption ? `${title}, ${caption}` : title} onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

export const listRowStyles = StyleSheet.create({
  row: {
    minHeight: sizeTokens.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spaceTokens.md,
    paddingVertical: 11,
  },
  dense: { minHeight: sizeTokens.touchTarget, paddingVertical: 0 },
});
