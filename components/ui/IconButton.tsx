import type { ReactNode } from 'react';
import { clsx } from 'clsx';

import { Icon } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import type { ColorToken } from '@/constants/theme';
import type { IconName } from '@/types/icons';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorToken;
  isOutlined?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  isOutlined,
  className,
  ...touchableProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      className={clsx(
        'h-11 w-11 items-center justify-center',
        isOutlined && 'border border-border bg-surface',
        className,
      )}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}
