import type { SuggestionResult } from '@daymark/core/places/suggestion';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAtom, useAtomValue } from 'jotai';
import { Keyboard } from 'react-native';

import { moodTextAtom, submittedMoodAtom } from '@/atoms/explore';
import { settingsAtom } from '@/atoms/settings';
import { useApi } from '@/providers/ServicesProvider';

type HelpMeChoose = {
  text: string;
  hasSubmitted: boolean;
  query: UseQueryResult<SuggestionResult>;
  handleChange: (text: string) => void;
  handleSubmit: (text: string) => void;
};

export function useHelpMeChoose(): HelpMeChoose {
  const api = useApi();
  const { units } = useAtomValue(settingsAtom);
  const [text, setText] = useAtom(moodTextAtom);
  const [submittedText, setSubmittedText] = useAtom(submittedMoodAtom);
  const query = useQuery({
    queryKey: ['suggestions', submittedText, units],
    queryFn: submittedText
      ? () => api.suggestDestinations({ body: { text: submittedText, units } })
      : skipToken,
    staleTime: Infinity,
  });

  return {
    text,
    hasSubmitted: submittedText !== '',
    query,
    handleChange(newText) {
      setText(newText);
      if (newText === '') setSubmittedText('');
    },
    handleSubmit(newText) {
      Keyboard.dismiss();
      setText(newText);
      setSubmittedText(newText.trim());
      if (query.isError && newText.trim() === submittedText) void query.refetch();
    },
  };
}
