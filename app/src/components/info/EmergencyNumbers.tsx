import type { CountryFacts } from '@daymark/core/places/country';
import { joinDetails } from '@daymark/core/wording/grammar';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/buttons/Tappable';
import { Text } from '@/components/text/Text';
import { Icon } from '@/components/views/Icon';
import { openLink } from '@/services/links';
import { spoken } from '@/words/grammar';
import { infoWords } from '@/words/info';

const SERVICES = ['police', 'ambulance', 'fire'] as const;

type Props = { emergency: CountryFacts['emergency'] };

export function EmergencyNumbers({ emergency }: Props): ReactNode {
  const words = infoWords.safety;
  const numbers = new Set(SERVICES.map((service) => emergency[service]));
  return (
    <View className="gap-1.5">
      <Text variant="overline" tone="secondary">
        {words.emergency}
      </Text>
      {[...numbers].map((number) => {
        const services = SERVICES.filter((service) => emergency[service] === number).map(
          (service) => words.services[service],
        );
        return (
          <Tappable
            key={number}
            label={words.call(number, spoken(...services))}
            className="min-h-row flex-row items-center gap-3 rounded-xl bg-danger/10 px-3"
            onPress={() => openLink(`tel:${number}`)}
          >
            <Text variant="title" tone="danger">
              {number}
            </Text>
            <Text variant="subtitle" className="flex-1">
              {joinDetails(...services)}
            </Text>
            <Icon icon={Phone} tone="danger" size={18} />
          </Tappable>
        );
      })}
      {!!emergency.note && (
        <Text variant="caption" tone="secondary">
          {emergency.note}
        </Text>
      )}
    </View>
  );
}
