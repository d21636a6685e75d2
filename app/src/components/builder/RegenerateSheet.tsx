import { plansLeft } from '@daymark/core/accounts/quota';
import type { Trip } from '@daymark/core/trips/trip';
import Pin from 'lucide-react-native/icons/pin';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { Sheet } from '@/components/sheets/Sheet';
import { Remark } from '@/components/text/Remark';
import { Card } from '@/components/views/Card';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useQuota } from '@/hooks/useQuota';
import { useRebuildTrip } from '@/hooks/useRebuildTrip';
import { regenerateWords as words } from '@/words/builder';

type Props = { trip: Trip; onClose: () => void };

/** Asks first, because regenerating spends a plan and cannot be undone. */
export function RegenerateSheet({ trip, onClose }: Props): ReactNode {
  const { data: quota } = useQuota();
  const isOnline = useIsOnline();
  const { rebuild, isRebuilding, error } = useRebuildTrip(trip, onClose);
  return (
    <Sheet title={words.title} onClose={onClose}>
      <Card className="gap-3.5">
        <Remark icon={Shuffle} {...words.replaced} />
        <Remark icon={Pin} {...words.kept} />
        <Remark
          icon={Ticket}
          label={words.cost.label}
          text={words.cost.text(quota && plansLeft(quota))}
        />
      </Card>
      <ConnectionNotice offlineAdvice={words.offlineAdvice} error={error} />
      <Button
        label={words.confirm}
        icon={Sparkles}
        isBusy={isRebuilding}
        isDisabled={!isOnline}
        onPress={rebuild}
      />
    </Sheet>
  );
}
