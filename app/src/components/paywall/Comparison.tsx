import { PLAN_LIMITS } from '@daymark/core/accounts/quota';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Check from 'lucide-react-native/icons/check';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import MapPin from 'lucide-react-native/icons/map-pin';
import Minus from 'lucide-react-native/icons/minus';
import Route from 'lucide-react-native/icons/route';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Ticket from 'lucide-react-native/icons/ticket';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/text/Text';
import { Icon } from '@/components/views/Icon';
import { type Emblem, IconBadge } from '@/components/views/IconBadge';
import { RowGroup } from '@/components/views/RowGroup';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spoken } from '@/words/grammar';
import { paywallWords } from '@/words/paywall';

const TIERS = ['free', 'premium'] as const;
const TONES = { free: 'secondary', premium: 'accent' } as const;
const COLUMN_WIDTHS = { free: 64, premium: 80 };
/** Any narrower, and the names need the room. */
const WIDTH_FOR_EMBLEMS = 360;

type Column = (typeof TIERS)[number];
type Benefit = Emblem & Record<Column, string | boolean> & { name: string };

const { benefits: names, tiers, rates, included, notIncluded } = paywallWords;

const BENEFITS: Benefit[] = [
  {
    name: names.plans,
    icon: Route,
    tone: 'accent',
    free: `${PLAN_LIMITS.free}`,
    premium: `${PLAN_LIMITS.premium}`,
  },
  { name: names.picks, icon: MapPin, tone: 'rest', free: false, premium: true },
  { name: names.paste, icon: ClipboardPaste, tone: 'travel', free: false, premium: true },
  { name: names.rates, icon: BedDouble, tone: 'meal', ...rates },
  { name: names.assistant, icon: Sparkles, tone: 'accent', free: true, premium: true },
  { name: names.offline, icon: Ticket, tone: 'travel', free: true, premium: true },
];

/** Free beside Premium. */
export function Comparison(): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <RowGroup>
      <View className="flex-row flex-wrap">
        <Text
          variant="heading"
          role="heading"
          aria-level={2}
          className={`py-2.5 pl-3.5 ${isLargeText ? 'w-full' : 'flex-1'}`}
        >
          {paywallWords.compare}
        </Text>
        {TIERS.map((tier) => (
          <Cell key={tier} tier={tier}>
            <Text variant="control" tone={TONES[tier]}>
              {tiers[tier]}
            </Text>
          </Cell>
        ))}
      </View>
      {BENEFITS.map((benefit) => (
        <BenefitRow key={benefit.name} {...benefit} />
      ))}
    </RowGroup>
  );
}

function BenefitRow({ name, icon, tone, ...values }: Benefit): ReactNode {
  const isLargeText = useIsLargeText();
  const { width, fontScale } = useWindowDimensions();
  const sayValue = (tier: Column): string =>
    `${tiers[tier]}: ${values[tier] === true ? included : values[tier] || notIncluded}`;
  return (
    <View
      accessible
      role="group"
      aria-label={spoken(name, ...TIERS.map(sayValue))}
      className="flex-row flex-wrap"
    >
      <View
        className={`min-h-11 flex-row items-center gap-2.5 py-1.5 pl-3.5 ${isLargeText ? 'w-full' : 'flex-1'}`}
      >
        {width / fontScale >= WIDTH_FOR_EMBLEMS && <IconBadge icon={icon} tone={tone} />}
        <Text className="flex-1">{name}</Text>
      </View>
      {TIERS.map((tier) => (
        <Cell key={tier} tier={tier}>
          {typeof values[tier] === 'string' ? (
            <Text variant="control" tone={TONES[tier]}>
              {values[tier]}
            </Text>
          ) : (
            <Icon icon={values[tier] ? Check : Minus} tone={TONES[tier]} size={18} />
          )}
        </Cell>
      ))}
    </View>
  );
}

function Cell({ tier, children }: PropsWithChildren<{ tier: Column }>): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  return (
    <View
      className={`min-h-11 items-center justify-center ${tier === 'premium' ? 'bg-accent/10' : ''}`}
      style={{ minWidth: isLargeText ? '50%' : COLUMN_WIDTHS[tier] * fontScale }}
    >
      {children}
    </View>
  );
}
