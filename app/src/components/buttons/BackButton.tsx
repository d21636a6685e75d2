import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { commonWords } from '@/words/common';

import { RoundButton } from './RoundButton';

type Props = { isClose?: boolean };

export function BackButton({ isClose }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <RoundButton
      label={isClose ? commonWords.close : commonWords.back}
      icon={isClose ? X : ChevronLeft}
      onPress={() => navigation.goBack()}
    />
  );
}
