import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { usePalette } from '../theme/styles';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, detail, value, onChange }: SwitchRowProps): ReactNode {
  const { jade, outline, white } = usePalette();
  return (
    <ListRow
      title={title}
      detail={detail}
      trailing={
        <Switch
          // Unlike View, the native Switch does not translate aria-label.
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          thumbColor={white}
          trackColor={{ true: jade, false: outline }}
        />
      }
    />
  );
}
