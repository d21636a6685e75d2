import { useAtomValue } from 'jotai';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { hasSessionEndedAtom } from '@/atoms/user';
import { Button } from '@/components/buttons/Button';
import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { IconBadge } from '@/components/views/IconBadge';
import { useGate } from '@/hooks/useGate';
import { leadFor } from '@/lib/gates';
import { signInWords } from '@/words/signIn';

export function SignInCard(): ReactNode {
  const passGate = useGate();
  const reason = useAtomValue(hasSessionEndedAtom) ? 'session-ended' : undefined;
  const { title, message } = leadFor(signInWords.leads, reason);
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconBadge icon={UserRound} tone="accent" shape="tile" />
        <View className="flex-1">
          <Text variant="heading">{title}</Text>
          <Text variant="caption" tone="secondary">
            {message}
          </Text>
        </View>
      </View>
      <Button
        label={signInWords.title}
        isCompact
        onPress={() => void passGate({ needs: 'member', reason })}
      />
    </Card>
  );
}
