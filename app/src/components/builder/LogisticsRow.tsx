import { joinDetails } from '@daymark/core/wording/grammar';
import BedDouble from 'lucide-react-native/icons/bed-double';
import { type ReactNode, useState } from 'react';

import { LinkRow } from '@/components/views/Row';
import { useFormat } from '@/hooks/useFormat';
import { getStayAreas } from '@/lib/tripDraft';
import { logisticsWords } from '@/words/preferences';

import { DraftFieldError } from './DraftFieldError';
import { LogisticsSheet } from './LogisticsSheet';
import type { BuilderSectionProps } from './types';

export function LogisticsRow(props: BuilderSectionProps): ReactNode {
  const { control, draft } = props;
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const summary = joinDetails(
    ...getStayAreas(draft).map(({ name }) => name),
    draft.arrivalTime && logisticsWords.arrives(format.time(draft.arrivalTime)),
    draft.departureTime && logisticsWords.leaves(format.time(draft.departureTime)),
  );
  return (
    <>
      <LinkRow
        label={logisticsWords.title}
        detail={summary}
        icon={BedDouble}
        onPress={() => setIsOpen(true)}
      />
      <DraftFieldError control={control} name="departureTime" />
      {isOpen && <LogisticsSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
