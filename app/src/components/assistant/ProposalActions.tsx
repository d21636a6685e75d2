import type { ChatMessage } from '@daymark/core/chat/message';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import type { Action } from '@/components/buttons/Tappable';
import { Notice } from '@/components/views/Notice';
import { describeError, isRefusal } from '@/services/api/problem';
import { assistantWords } from '@/words/assistant';
import { commonWords } from '@/words/common';

import type { ProposalControls } from './useProposal';

/** Equal halves, unless one needs more room. */
const HALF = { isCompact: true, className: 'min-w-[38%] grow' };

type Props = {
  message: ChatMessage;
  controls: ProposalControls;
  apply: Action;
  /** Leads to what the proposal changed, once it is applied. */
  result: Action | undefined;
  onAskAgain: () => void;
};

export function ProposalActions({
  message,
  controls,
  apply,
  result,
  onAskAgain,
}: Props): ReactNode {
  const { actInHand, error, decide } = controls;
  if (message.proposalState === 'discarded') return null;

  const isApplied = message.proposalState === 'applied';
  const retreat = isApplied ? 'undo' : 'discard';
  const accept = isRefusal(error, 'plan_changed')
    ? { label: assistantWords.askAgain, onPress: onAskAgain }
    : apply;
  const advance = isApplied ? result : accept;

  return (
    <View className="gap-2.5">
      {!!error && <Notice isError message={describeError(error)} />}
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          {...HALF}
          look="secondary"
          label={isApplied ? commonWords.undo : assistantWords.discard}
          isBusy={actInHand === retreat}
          isDisabled={actInHand === 'apply'}
          onPress={() => decide({ act: retreat })}
        />
        {advance && (
          <Button
            {...HALF}
            {...advance}
            isBusy={actInHand === 'apply'}
            isDisabled={actInHand === retreat}
          />
        )}
      </View>
    </View>
  );
}
