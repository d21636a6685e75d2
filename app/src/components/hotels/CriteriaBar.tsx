import {
  ASSUMED_CHILD_AGE,
  hasAssumedAges,
  type StayQuery,
  toStayCriteria,
} from '@daymark/core/hotels/criteria';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';

import { Notice } from '@/components/views/Notice';
import { LinkRow } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import { useFormat } from '@/hooks/useFormat';
import { describeParty, describeStayDates } from '@/lib/hotelText';
import { hotelWords } from '@/words/hotels';

const words = hotelWords.criteria;

type Props = { query: StayQuery; onEdit: () => void };

export function CriteriaBar({ query, onEdit }: Props): ReactNode {
  const format = useFormat();
  return (
    <>
      <RowGroup>
        <LinkRow
          icon={CalendarDays}
          label={describeStayDates(toStayCriteria(query), format)}
          detail={describeParty(query)}
          onPress={onEdit}
        />
      </RowGroup>
      {hasAssumedAges(query) && (
        <Notice
          message={words.assumedAges(ASSUMED_CHILD_AGE)}
          action={{ label: words.setAges, onPress: onEdit }}
        />
      )}
    </>
  );
}
