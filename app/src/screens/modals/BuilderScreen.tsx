import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { BuilderForm } from '@/components/builder/BuilderForm';
import { DestinationField } from '@/components/builder/DestinationField';
import { QuotaChip } from '@/components/builder/QuotaChip';
import { Button } from '@/components/buttons/Button';
import { PageTitle } from '@/components/headers/PageTitle';
import { TopBar } from '@/components/headers/TopBar';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { Screen } from '@/components/views/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { builderWords } from '@/words/builder';

import { useBuilder } from './useBuilder';

export function BuilderScreen(): ReactNode {
  const { control, today, error, isBuilding, handleBuild } = useBuilder();
  const isOnline = useIsOnline();
  return (
    <Screen
      header={
        <TopBar isClose>
          <QuotaChip />
        </TopBar>
      }
      footer={
        <>
          <ConnectionNotice offlineAdvice={builderWords.offlineAdvice} error={error} />
          <Button
            label={builderWords.build}
            icon={Sparkles}
            isBusy={isBuilding}
            isDisabled={!isOnline}
            onPress={handleBuild}
          />
        </>
      }
    >
      <PageTitle title={builderWords.title} subtitle={builderWords.subtitle} />
      <DestinationField control={control} />
      <BuilderForm control={control} today={today} />
    </Screen>
  );
}
