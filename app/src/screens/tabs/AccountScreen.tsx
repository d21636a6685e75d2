import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { useAtomValue } from 'jotai';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { userAtom } from '@/atoms/user';
import { QuotaCard } from '@/components/account/QuotaCard';
import { SettingsRows } from '@/components/account/SettingsRows';
import { PageTitle } from '@/components/headers/PageTitle';
import { Footnote } from '@/components/text/Footnote';
import { SectionHeading } from '@/components/text/SectionHeading';
import { LinkRow } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import { Screen } from '@/components/views/Screen';
import { accountWords } from '@/words/account';
import { dotted } from '@/words/grammar';

import mark from '../../../assets/brand/mark.svg';

const MARK_SIZE = { width: 44, height: 44 };

export function AccountScreen(): ReactNode {
  const navigation = useNavigation();
  const user = useAtomValue(userAtom);
  return (
    <Screen>
      <PageTitle
        title={accountWords.title}
        subtitle={dotted(accountWords.tiers[user?.tier ?? 'guest'], user?.email)}
      />
      <QuotaCard />
      <SectionHeading>{accountWords.preferences}</SectionHeading>
      <SettingsRows />
      <SectionHeading>{accountWords.about}</SectionHeading>
      <RowGroup>
        <LinkRow
          label={accountWords.credits}
          icon={Heart}
          onPress={() => navigation.navigate('Credits')}
        />
      </RowGroup>
      <View className="items-center gap-2 pt-5">
        <Image source={mark} alt="" accessibilityLabel="" style={MARK_SIZE} />
        <Footnote>{accountWords.version(Constants.expoConfig?.version ?? '')}</Footnote>
      </View>
    </Screen>
  );
}
