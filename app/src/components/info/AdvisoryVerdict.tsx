import { ADVISORY_LEVELS } from '@daymark/core/places/country';
import { joinDetails } from '@daymark/core/wording/grammar';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import type { Emblem } from '@/components/views/IconBadge';
import { infoWords } from '@/words/info';

import { Verdict } from './Verdict';

const LOW_RISK_EMBLEMS: Emblem[] = [
  { icon: ShieldCheck, tone: 'rest' },
  { icon: ShieldAlert, tone: 'meal' },
];
const HIGH_RISK_EMBLEM: Emblem = { icon: ShieldAlert, tone: 'danger' };

type Props = { countryName: string; score: number };

export function AdvisoryVerdict({ countryName, score }: Props): ReactNode {
  const levelIndex = score - 1;
  return (
    <Verdict
      emblem={LOW_RISK_EMBLEMS[levelIndex] ?? HIGH_RISK_EMBLEM}
      title={ADVISORY_LEVELS[levelIndex] ?? countryName}
      detail={joinDetails(countryName, infoWords.safety.score(score, ADVISORY_LEVELS.length))}
    />
  );
}
