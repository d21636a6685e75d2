import type { ShareLink, ShareTarget } from '@daymark/core/sharing/shareLink';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/buttons/Button';
import { Sheet } from '@/components/sheets/Sheet';
import { Remark } from '@/components/text/Remark';
import { Card } from '@/components/views/Card';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { Notice } from '@/components/views/Notice';
import { shareLink } from '@/services/shareLink/shareLink';
import type { ShareOutcome } from '@/services/shareLink/types';
import { shareWords } from '@/words/sharing';

import { ShareLinkCard } from './ShareLinkCard';
import { useShareLinks } from './useShareLinks';

const OUTCOME_MESSAGES: Record<ShareOutcome, string | null> = {
  handled: null,
  copied: shareWords.copied,
  failed: shareWords.copyYourself,
};

type Props = { target: ShareTarget; title: string; onClose: () => void };

export function ShareSheet({ target, title, onClose }: Props): ReactNode {
  const { targetType, targetId } = target;
  const { linksQuery, createMutation, revokeMutation } = useShareLinks();
  const [statusMessage, setStatusMessage] = useState<string | null>(null);
  const links = (linksQuery.data ?? []).filter(
    (link) => link.targetType === targetType && link.targetId === targetId,
  );

  async function sendLink({ url }: ShareLink): Promise<void> {
    setStatusMessage(OUTCOME_MESSAGES[await shareLink(title, url)]);
  }

  function handleShare(): void {
    const [existingLink] = links;
    setStatusMessage(null);
    if (existingLink) void sendLink(existingLink);
    else createMutation.mutate(target, { onSuccess: (link) => void sendLink(link) });
  }

  function handleRevoke(link: ShareLink): void {
    revokeMutation.mutate(link, { onSuccess: () => setStatusMessage(shareWords.revoked) });
  }

  return (
    <Sheet title={shareWords.titles[targetType]} subtitle={title} onClose={onClose}>
      <Card className="gap-3">
        <Remark
          icon={Eye}
          label={shareWords.visible}
          text={shareWords.visibleContent[targetType]}
        />
        <Remark icon={Lock} label={shareWords.hidden} text={shareWords.hiddenContent[targetType]} />
      </Card>
      {links.map((link) => (
        <ShareLinkCard key={link.id} link={link} onRevoke={() => handleRevoke(link)} />
      ))}
      {statusMessage !== null && <Notice message={statusMessage} />}
      <ConnectionNotice
        offlineAdvice={shareWords.offlineAdvice}
        error={createMutation.error ?? revokeMutation.error ?? linksQuery.error}
      />
      <Button
        label={shareWords.send}
        icon={Share}
        isBusy={linksQuery.isLoading || createMutation.isPending}
        onPress={handleShare}
      />
    </Sheet>
  );
}
