import type { ShareLink, ShareTarget } from '@daymark/core/sharing/shareLink';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAtomValue } from 'jotai';

import { userAtom } from '@/atoms/user';
import { useApi } from '@/providers/ServicesProvider';

type ShareLinks = {
  linksQuery: UseQueryResult<ShareLink[]>;
  createMutation: UseMutationResult<ShareLink, Error, ShareTarget>;
  revokeMutation: UseMutationResult<unknown, Error, ShareLink>;
};

/** The user's active links, with mutations that keep the cached list current. */
export function useShareLinks(): ShareLinks {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = ['share-links', useAtomValue(userAtom)?.id];

  function updateCache(update: (links: ShareLink[]) => ShareLink[]): void {
    queryClient.setQueryData<ShareLink[]>(queryKey, (links = []) => update(links));
  }

  return {
    linksQuery: useQuery({
      queryKey,
      queryFn: async () => (await api.listShareLinks({})).links,
      // A link may have been revoked on another device since the last sheet closed.
      gcTime: 0,
    }),
    createMutation: useMutation({
      mutationFn: (target: ShareTarget) => api.createShareLink({ body: target }),
      onSuccess: (link) => updateCache((links) => [link, ...links]),
    }),
    revokeMutation: useMutation({
      mutationFn: ({ id }: ShareLink) => api.revokeShareLink({ params: { id } }),
      onSuccess: (_reply, link) => updateCache((links) => links.filter(({ id }) => id !== link.id)),
    }),
  };
}
