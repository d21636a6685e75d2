import type { Country } from '@daymark/core/places/country';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Moon from 'lucide-react-native/icons/moon';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';

import { Remark } from '@/components/text/Remark';
import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { infoWords } from '@/words/info';

import { AdvisoryVerdict } from './AdvisoryVerdict';
import { EmergencyNumbers } from './EmergencyNumbers';
import { SourceLink } from './SourceLink';
import { Unknown } from './Unknown';

type Props = { country: Country };

export function SafetyCard({ country: { name, facts } }: Props): ReactNode {
  const words = infoWords.safety;
  if (!facts) {
    return (
      <Card>
        <Unknown message={words.none(name)} search={words.search(name)} />
      </Card>
    );
  }
  const { advisory, safety, emergency, health } = facts;
  return (
    <Card className="gap-3">
      <AdvisoryVerdict countryName={name} score={advisory.score} />
      <Text variant="caption">{[advisory.reason, safety.overview].join(' ').trim()}</Text>
      <SourceLink source={advisory.source} />
      <EmergencyNumbers emergency={emergency} />
      <Remark icon={Lightbulb} label={words.tips} text={safety.tips.join(' ')} />
      <Remark icon={Moon} label={words.night} text={safety.night} />
      <Remark icon={HeartPulse} label={words.health} text={`${health.care} ${health.pharmacies}`} />
      <Remark icon={Pill} label={words.medicines} text={health.medicines} />
    </Card>
  );
}
