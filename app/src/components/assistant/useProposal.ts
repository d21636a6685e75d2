import type { ChatMessage } from '@daymark/core/chat/message';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useTripInStep } from '@/hooks/useTripInStep';
import { useApi } from '@/providers/ServicesProvider';
import { isRefusal } from '@/services/api/problem';
import { haptics } from '@/services/haptics';

import { chatQueryKey, useMergeMessages } from './useChatHistory';

type Decision = { act: 'apply' | 'discard' | 'undo'; arriveAt?: string; extendTrip?: boolean };

export type ProposalControls = {
  actInHand: Decision['act'] | undefined;
  error: unknown;
  decide: (decision: Decision) => void;
};

export function useProposal({ id, tripId }: ChatMessage): ProposalControls {
  const api = useApi();
  const queryClient = useQueryClient();
  const merge = useMergeMessages(tripId);
  const { sendEdits, refresh } = useTripInStep(tripId);

  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: async ({ act, ...body }: Decision) => {
      await sendEdits();
      const params = { id };
      const message = await (act === 'apply'
        ? api.applyProposal({ params, body })
        : api[`${act}Proposal`]({ params, body: {} }));
      if (act !== 'discard') await refresh();
      merge([message]);
      if (act === 'apply') haptics.succeed();
    },
    onError: (failure) => {
      // Another device may have decided first.
      if (isRefusal(failure, 'conflict'))
        void queryClient.invalidateQueries({ queryKey: chatQueryKey(tripId) });
    },
  });

  return { actInHand: isPending ? variables.act : undefined, error, decide: mutate };
}
