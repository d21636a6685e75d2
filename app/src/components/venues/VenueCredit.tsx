import type { Venue } from '@daymark/core/places/venue';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TextButton } from '@/components/buttons/TextButton';
import { Footnote } from '@/components/text/Footnote';
import { openLink } from '@/services/links';
import { venueWords } from '@/words/venue';

const WIKIVOYAGE_LICENCE_URL = 'https://creativecommons.org/licenses/by-sa/4.0/';

type Props = Pick<Venue, 'source'>;

export function VenueCredit({ source }: Props): ReactNode {
  if (!source) return <Footnote>{venueWords.modelWritten}</Footnote>;
  if (source.kind === 'draft') return <Footnote>{venueWords.unverified}</Footnote>;

  const words = venueWords.wikivoyage;
  return (
    <View className="items-center gap-1">
      {source.hasAssumedHours && <Footnote>{words.assumedHours}</Footnote>}
      <Footnote>{words.credit}</Footnote>
      <View className="flex-row flex-wrap justify-center gap-x-6">
        <TextButton
          role="link"
          label={words.article}
          icon={ExternalLink}
          onPress={() => openLink(source.url)}
        />
        <TextButton
          role="link"
          label={words.licence}
          icon={ExternalLink}
          onPress={() => openLink(WIKIVOYAGE_LICENCE_URL)}
        />
      </View>
    </View>
  );
}
