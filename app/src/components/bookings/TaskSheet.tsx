import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import type { Action } from '@/components/buttons/Tappable';
import { Sheet } from '@/components/sheets/Sheet';

import type { TaskDescription } from './useTaskDescriber';

type Props = { description: TaskDescription; onClose: () => void };

/** Every action of one To sort task. */
export function TaskSheet({ description, onClose }: Props): ReactNode {
  const { title, detail, primaryAction, otherActions } = description;

  function handleSelect(action: Action): void {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} subtitle={detail} onClose={onClose}>
      {[primaryAction, ...otherActions].map((action) => (
        <Button
          key={action.label}
          label={action.label}
          look={action === primaryAction ? 'primary' : 'secondary'}
          onPress={() => handleSelect(action)}
        />
      ))}
    </Sheet>
  );
}
