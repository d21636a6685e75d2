import type { Place } from '@daymark/core/places/place';
import { type Stage, stageSchema } from '@daymark/core/trips/trip';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Footnote } from '@/components/text/Footnote';
import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { Icon } from '@/components/views/Icon';
import { Meter } from '@/components/views/Meter';
import { Poster } from '@/components/views/Poster';
import { useColors } from '@/hooks/useColors';
import { progressWords } from '@/words/builder';
import { spoken } from '@/words/grammar';

const STAGES = stageSchema.options;

type Props = { place: Place | undefined; title: string; stage: Stage | 'done' };

export function BuildProgress({ place, title, stage }: Props): ReactNode {
  const colors = useColors();
  const finished = stage === 'done' ? STAGES.length : STAGES.indexOf(stage);
  return (
    <>
      <Poster place={place} title={title} subtitle={place?.countryName} className="min-h-[220px]" />
      <Card className="gap-3.5 pb-5">
        <Text variant="title" role="heading" aria-live="polite">
          {stage === 'done' ? progressWords.ready : progressWords.title}
        </Text>
        <Meter label={progressWords.title} value={finished} max={STAGES.length} />
        {STAGES.map((each, index) => {
          const state = index < finished ? 'done' : index === finished ? 'current' : 'waiting';
          return (
            <View
              key={each}
              accessible
              role="group"
              aria-label={spoken(progressWords.stages[each], progressWords.states[state])}
              className="flex-row items-center gap-2.5"
            >
              {state === 'done' && <Icon icon={CircleCheck} tone="rest" />}
              {state === 'current' && <ActivityIndicator aria-hidden color={colors.accent} />}
              {state === 'waiting' && <Icon icon={Circle} tone="separator" />}
              <Text tone={state === 'waiting' ? 'secondary' : 'label'} className="flex-1">
                {progressWords.stages[each]}
              </Text>
            </View>
          );
        })}
      </Card>
      <ConnectionNotice offlineAdvice={progressWords.offlineAdvice} />
      {stage !== 'done' && <Footnote>{progressWords.canLeave}</Footnote>}
    </>
  );
}
