import type { ReactNode } from 'react';

import { PageTitle } from '@/components/headers/PageTitle';
import { TopBar } from '@/components/headers/TopBar';
import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { Screen } from '@/components/views/Screen';
import { accountWords, creditWords } from '@/words/account';

export function CreditsScreen(): ReactNode {
  return (
    <Screen header={<TopBar />}>
      <PageTitle title={accountWords.credits} subtitle={creditWords.subtitle} />
      {creditWords.entries.map(({ title, text }) => (
        <Card key={title} className="gap-1">
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text tone="secondary">{text}</Text>
        </Card>
      ))}
    </Screen>
  );
}
