import Link from 'lucide-react-native/icons/link';
import { type ReactNode, useState } from 'react';

import { Sheet } from '@/components/sheets/Sheet';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { EmptyState } from '@/components/views/EmptyState';
import { LinkRow } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import { Skeleton } from '@/components/views/Skeleton';
import { shareWords } from '@/words/sharing';

import { ShareLinkCard } from './ShareLinkCard';
import { useShareLinks } from './useShareLinks';

const SKELETON_HEIGHTS = [140];

/** Account's entry to the list of all the user's active links. */
export function SharedLinksRow(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <LinkRow label={shareWords.list.title} icon={Link} onPress={() => setIsOpen(true)} />
      </RowGroup>
      {isOpen && <SharedLinksSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

function SharedLinksSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { linksQuery, revokeMutation } = useShareLinks();
  return (
    <Sheet title={shareWords.list.title} onClose={onClose}>
      <ConnectionNotice
        offlineAdvice={shareWords.offlineAdvice}
        error={linksQuery.error ?? revokeMutation.error}
        onRetry={linksQuery.error ? () => void linksQuery.refetch() : undefined}
      />
      {linksQuery.isLoading && <Skeleton heights={SKELETON_HEIGHTS} />}
      {linksQuery.data?.length === 0 && <EmptyState {...shareWords.list.empty} icon={Link} />}
      {linksQuery.data?.map((link) => (
        <ShareLinkCard key={link.id} link={link} onRevoke={() => revokeMutation.mutate(link)} />
      ))}
    </Sheet>
  );
}
