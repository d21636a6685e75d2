import type { ReactNode } from 'react';

import { MoodInput } from '@/components/explore/MoodInput';
import { SuggestionList } from '@/components/explore/SuggestionList';
import { TopBar } from '@/components/headers/TopBar';
import { SectionHeading } from '@/components/text/SectionHeading';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { LinkRow } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import { Screen } from '@/components/views/Screen';
import { Skeleton } from '@/components/views/Skeleton';
import type { ScreenProps } from '@/navigation/routes';
import { helpMeChooseWords } from '@/words/explore';

import { useHelpMeChoose } from './useHelpMeChoose';

const SKELETON_HEIGHTS = [24, 250, 250];

export function HelpMeChooseScreen({ navigation }: ScreenProps<'HelpMeChoose'>): ReactNode {
  const { text, hasSubmitted, query, handleChange, handleSubmit } = useHelpMeChoose();

  return (
    <Screen header={<TopBar title={helpMeChooseWords.title} />}>
      <MoodInput text={text} onChange={handleChange} onSubmit={() => handleSubmit(text)} />
      <ConnectionNotice
        offlineAdvice={helpMeChooseWords.offlineAdvice}
        error={query.error}
        onRetry={() => void query.refetch()}
      />
      {!hasSubmitted && text === '' && (
        <>
          <SectionHeading>{helpMeChooseWords.examplesHeading}</SectionHeading>
          <RowGroup>
            {helpMeChooseWords.examples.map((example) => (
              <LinkRow key={example} label={example} onPress={() => handleSubmit(example)} />
            ))}
          </RowGroup>
        </>
      )}
      {query.isLoading && <Skeleton heights={SKELETON_HEIGHTS} />}
      {query.data && (
        <SuggestionList
          result={query.data}
          onOpen={({ id }) => navigation.navigate('Destination', { destinationId: id })}
        />
      )}
    </Screen>
  );
}
