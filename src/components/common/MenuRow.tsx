import type { ReactElement } from 'react';
import type { Appearance } from '@/design/icons';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { IconBadge } from './IconBadge';
import { ListRow, type ListRowProps } from './ListRow';

interface MenuRowProps extends Appearance, Omit<ListRowProps, 'leading'> {}

/** A `ListRow` with an icon, which gives way to large text. */
export function MenuRow({ icon, tone, ...rowProps }: MenuRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <ListRow
      {...rowProps}
      titleColor={tone === 'danger' ? tone : undefined}
      leading={!hasLargeText && <IconBadge icon={icon} tone={tone} />}
    />
  );
}
