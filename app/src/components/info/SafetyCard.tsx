import { ADVISORY_LEVELS, type Country } from '@daymark/core/places/country';
import { joinDetails } from '@daymark/core/wording/grammar';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Moon from 'lucide-react-native/icons/moon';
import Pill from 'lucide-react-native/icons/pill';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { Remark } from '@/components/text/Remark';
import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import type { Emblem } from '@/components/views/IconBadge';
import { infoWords } from '@/words/info';

import { EmergencyNumbers } from './EmergencyNumbers';
import { SourceLink } from './SourceLink';
import { Unknown } from './Unknown';
import { Verdict } from './Verdict';

const MILD_EMBLEMS: Emblem[] = [
  { icon: ShieldCheck, tone: 'rest' },
  { icon: ShieldAlert, tone: 'meal' },
];
const GRAVE_EMBLEM: Emblem = { icon: ShieldAlert, tone: 'danger' };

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
  const level = advisory.score - 1;
  return (
    <Card className="gap-3">
      <Verdict
        emblem={MILD_EMBLEMS[level] ?? GRAVE_EMBLEM}
        title={ADVISORY_LEVELS[level] ?? name}
        detail={joinDetails(name, words.score(advisory.score, ADVISORY_LEVELS.length))}
      />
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
