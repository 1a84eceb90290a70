import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/types/icons';

const MARK_ICONS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
} as const;

interface ChoiceRowProps {
  role: 'checkbox' | 'radio';
  title: string;
  subtitle?: string;
  icon?: IconName;
  isChecked: boolean;
  onPress: () => void;
  disabled?: boolean;
}

export function ChoiceRow({
  role,
  isChecked,
  onPress,
  disabled,
  ...rowProps
}: ChoiceRowProps): ReactNode {
  const markIcon = MARK_ICONS[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress} disabled={disabled}>
      <ListRow
        {...rowProps}
        trailing={<Icon name={markIcon} size={26} color={isChecked ? 'primary' : 'secondary'} />}
      />
    </Touchable>
  );
}
