import type { ChatMessage, ProposalOf } from '@daymark/core/chat/message';
import { daysTouchedBy } from '@daymark/core/chat/touchedDays';
import { weekdayOf } from '@daymark/core/time/dates';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PlanChanges } from '@/components/plan/PlanChanges';
import { Remark } from '@/components/text/Remark';
import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { weekdayName } from '@/lib/format';
import { useTripParams } from '@/screens/trip/useTripParams';
import { assistantWords } from '@/words/assistant';
import { pickWords } from '@/words/picks';

import type { Chat } from './chat';
import { ProposalActions } from './ProposalActions';
import { StateChip } from './StateChip';
import { useProposal } from './useProposal';

type Props = { chat: Chat; message: ChatMessage; proposal: ProposalOf<'edit'> };

export function EditProposal({ chat, message, proposal }: Props): ReactNode {
  const controls = useProposal(message);
  const [, setParams] = useTripParams();
  const badge = <StateChip message={message} />;
  const touched = daysTouchedBy(chat.trip, proposal);
  // Where something has gone is of more interest than where it was.
  const arrival = proposal.after.find(
    ({ id, dayId }) => !proposal.before.some((old) => old.id === id && old.dayId === dayId),
  );
  const day = touched.find(({ id }) => id === arrival?.dayId) ?? touched[0];

  return (
    <Card className="gap-3.5">
      {day ? (
        <PlanChanges
          plan={chat.trip}
          change={proposal}
          bookings={{ before: chat.trip.bookings, after: chat.trip.bookings }}
          badge={badge}
        />
      ) : (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="heading">{assistantWords.sameDays}</Text>
          {badge}
        </View>
      )}
      {proposal.picks?.unplaced.map((pick) => (
        <Remark
          key={pick.sightId}
          icon={TriangleAlert}
          label={assistantWords.unplaced(pick.name)}
          text={pickWords.unplaced.explanation(pick)}
        />
      ))}
      <ProposalActions
        message={message}
        controls={controls}
        apply={{ label: assistantWords.apply, onPress: () => controls.decide({ act: 'apply' }) }}
        result={
          day && {
            label: assistantWords.seeDay(weekdayName(weekdayOf(day.date))),
            onPress: () => setParams({ tab: 'plan', day: day.date }),
          }
        }
        onAskAgain={() => chat.onAskAgain(message)}
      />
    </Card>
  );
}
