import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export type Action = { label: string; onPress: () => void };

type Props = PressableProps & { label: string };

/** Everything that can be pressed is one of these, so it has a name and shows the press. */
export function Tappable({ label, role = 'button', className = '', ...props }: Props): ReactNode {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      className={`active:opacity-60 ${className}`}
    />
  );
}
