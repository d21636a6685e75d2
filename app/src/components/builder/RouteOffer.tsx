import type { Stop } from '@daymark/core/places/route';
import { joinWithAnd } from '@daymark/core/wording/grammar';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';

import { SectionHeading } from '@/components/text/SectionHeading';
import { ResultRow } from '@/components/views/ResultRow';
import { RowGroup } from '@/components/views/RowGroup';
import { sumNights } from '@/lib/stops';
import { builderWords } from '@/words/builder';

type Props = { areaName: string; route: Stop[]; onChoose: (route: Stop[]) => void };

/** Draws nothing if the trip is too short for two stops. */
export function RouteOffer({ areaName, route, onChoose }: Props): ReactNode {
  if (route.length < 2) return null;
  const words = builderWords.search;
  return (
    <>
      <RowGroup>
        <ResultRow
          title={words.route(areaName)}
          detail={joinWithAnd(route.map(({ place }) => place.name))}
          note={{ text: words.routeLength(route.length, sumNights(route)), tone: 'secondary' }}
          emblem={{ icon: Route, tone: 'travel' }}
          onPress={() => onChoose(route)}
        />
      </RowGroup>
      <SectionHeading>{words.singlePlace}</SectionHeading>
    </>
  );
}
