import type { ChangePreview, LeftOut } from '@daymark/core/bookings/tripChange';
import type { TripDetail } from '@daymark/core/trips/trip';
import { joinDetails } from '@daymark/core/wording/grammar';
import type { ReactNode } from 'react';

import { ToggleField } from '@/components/form/ToggleField';
import { SectionHeading } from '@/components/text/SectionHeading';
import { Text } from '@/components/text/Text';
import { Row } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import { useFormat } from '@/hooks/useFormat';
import { describeClosure } from '@/lib/changeRows';
import { tripChangeWords } from '@/words/bookings';

type Props = {
  preview: ChangePreview;
  /** The saved trip, whose venues give the opening hours. */
  trip: TripDetail | undefined;
  /** The items whose offer of another day the user has switched off. */
  declinedIds: string[];
  onChange: (declinedIds: string[]) => void;
};

export function LeftOutItems({ preview, trip, declinedIds, onChange }: Props): ReactNode {
  const { leftOut, plan } = preview;
  const format = useFormat();
  if (leftOut.length === 0) return null;

  function handleToggle(itemId: string, isAccepted: boolean): void {
    onChange(isAccepted ? declinedIds.filter((id) => id !== itemId) : [...declinedIds, itemId]);
  }

  function renderItem({ item, offer }: LeftOut): ReactNode {
    const { id, title, notes } = item;
    const note = notes && tripChangeWords.hasNote(notes);
    if (!offer) {
      const closure = trip && describeClosure(plan, item, trip, format);
      return <Row key={id} label={title} detail={joinDetails(closure, note)} />;
    }

    const isAccepted = !declinedIds.includes(id);
    const outcome = isAccepted
      ? tripChangeWords.moveTo(format.dateWithWeekday(offer))
      : tripChangeWords.willBeRemoved;
    return (
      <ToggleField
        key={id}
        label={title}
        detail={joinDetails(outcome, note)}
        value={isAccepted}
        onChange={(value) => handleToggle(id, value)}
      />
    );
  }

  const movableItems = leftOut.filter(({ offer }) => offer !== null);
  const removedItems = leftOut.filter(({ offer }) => offer === null);
  return (
    <>
      <SectionHeading>{tripChangeWords.leftOut}</SectionHeading>
      {movableItems.length > 0 && <RowGroup>{movableItems.map(renderItem)}</RowGroup>}
      {removedItems.length > 0 && (
        <RowGroup>
          <Text variant="subtitle" tone="danger" className="px-3.5 py-3">
            {tripChangeWords.noOtherDay(removedItems.length)}
          </Text>
          {removedItems.map(renderItem)}
        </RowGroup>
      )}
    </>
  );
}
