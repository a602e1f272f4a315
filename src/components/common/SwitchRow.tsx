import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  label: string;
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, caption, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      title={label}
      caption={caption}
      trailing={<Switch aria-label={label} value={value} onValueChange={onChange} hitSlop={12} />}
    />
  );
}
