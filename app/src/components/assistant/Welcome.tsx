import Plane from 'lucide-react-native/icons/plane';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';

import { Remark } from '@/components/text/Remark';
import { Card } from '@/components/views/Card';
import { EmptyState } from '@/components/views/EmptyState';
import { assistantWords } from '@/words/assistant';

type Props = { placeName: string };

export function Welcome({ placeName }: Props): ReactNode {
  const { title, message, abilities } = assistantWords.welcome;
  return (
    <>
      <EmptyState icon={Sparkles} title={title(placeName)} message={message} />
      <Card className="gap-3">
        <Remark icon={Shuffle} {...abilities.change} />
        <Remark icon={Utensils} {...abilities.find} />
        <Remark icon={Plane} {...abilities.travel} />
      </Card>
    </>
  );
}
