import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { PageTitle } from '@/components/headers/PageTitle';
import { TopBar } from '@/components/headers/TopBar';
import { Text } from '@/components/text/Text';
import { Card } from '@/components/views/Card';
import { Screen, useContentStyle } from '@/components/views/Screen';
import { accountWords, creditWords } from '@/words/account';

export function CreditsScreen(): ReactNode {
  const contentStyle = useContentStyle();
  return (
    <Screen hasOwnScroll header={<TopBar />}>
      {/* The page has no controls, so the scroll view takes focus for keyboard scrolling. */}
      <ScrollView tabIndex={0} contentContainerStyle={contentStyle}>
        <PageTitle title={accountWords.credits} subtitle={creditWords.subtitle} />
        {creditWords.entries.map(({ title, text }) => (
          <Card key={title} className="gap-1">
            <Text variant="heading" role="heading" aria-level={2}>
              {title}
            </Text>
            <Text tone="secondary">{text}</Text>
          </Card>
        ))}
      </ScrollView>
    </Screen>
  );
}
