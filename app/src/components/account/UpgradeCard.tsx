import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/buttons/Tappable';
import { PremiumCard } from '@/components/paywall/PremiumCard';
import { Text } from '@/components/text/Text';
import { Icon } from '@/components/views/Icon';
import { useGate } from '@/hooks/useGate';
import { accountWords } from '@/words/account';
import { spoken } from '@/words/grammar';

export function UpgradeCard(): ReactNode {
  const passGate = useGate();
  const { title, message } = accountWords.upgrade;
  return (
    <Tappable
      label={spoken(title, message)}
      className="rounded-poster"
      onPress={() => void passGate({ needs: 'premium' })}
    >
      <PremiumCard>
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="title" tone="onPoster">
              {title}
            </Text>
            <Text variant="caption" tone="onPoster">
              {message}
            </Text>
          </View>
          <Icon icon={ChevronRight} tone="onPoster" />
        </View>
      </PremiumCard>
    </Tappable>
  );
}
