import { joinDetails } from '@daymark/core/wording/grammar';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { useAtomValue } from 'jotai';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tierAtom, userAtom } from '@/atoms/user';
import { DataRows } from '@/components/account/DataRows';
import { HomeZoneRow } from '@/components/account/HomeZoneRow';
import { QuotaCard } from '@/components/account/QuotaCard';
import { ReminderSettings } from '@/components/account/ReminderSettings';
import { SettingsRows } from '@/components/account/SettingsRows';
import { SignInCard } from '@/components/account/SignInCard';
import { SubscriptionCard } from '@/components/account/SubscriptionCard';
import { UpgradeCard } from '@/components/account/UpgradeCard';
import { PageTitle } from '@/components/headers/PageTitle';
import { PassportRow } from '@/components/info/PassportRow';
import { SharedLinksRow } from '@/components/sharing/SharedLinksRow';
import { LegalLinks } from '@/components/signIn/LegalLinks';
import { Footnote } from '@/components/text/Footnote';
import { SectionHeading } from '@/components/text/SectionHeading';
import { LinkRow } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import { Screen } from '@/components/views/Screen';
import { useUserSync } from '@/hooks/useUserSync';
import { accountWords } from '@/words/account';

import mark from '../../../assets/brand/mark.svg';

const MARK_SIZE = { width: 44, height: 44 };

export function AccountScreen(): ReactNode {
  const navigation = useNavigation();
  const user = useAtomValue(userAtom);
  const tier = useAtomValue(tierAtom);
  useUserSync(useIsFocused());
  return (
    <Screen>
      <PageTitle
        title={accountWords.title}
        subtitle={joinDetails(accountWords.tiers[user?.tier ?? 'guest'], user?.email)}
      />
      {tier === 'guest' && <SignInCard />}
      <QuotaCard />
      {user?.tier === 'premium' ? <SubscriptionCard /> : <UpgradeCard />}
      <ReminderSettings />
      <SectionHeading>{accountWords.preferences}</SectionHeading>
      <SettingsRows />
      {user && (
        <>
          <RowGroup>
            <PassportRow />
            <HomeZoneRow zone={user.homeTimeZone} />
          </RowGroup>
          <SectionHeading>{accountWords.yourData}</SectionHeading>
          {tier !== 'guest' && <SharedLinksRow />}
          <DataRows isMember={user.tier !== 'guest'} />
        </>
      )}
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
        <LegalLinks />
      </View>
    </Screen>
  );
}
