import type { Hub } from '@daymark/atlas/guides/guide';

import type { Anchor } from '../../tools/arguments';
import type { Mention } from '../../understanding/entities/entity';
import { mentionsOf, type Request, says } from '../../understanding/request';
import { anchorOf, plannedItems, type Scene } from '../scene';
import { itemsMeant, listedAt } from './items';
import { PRONOUNS } from './targets';

const HUB_KINDS: Hub['kind'][] = ['airport', 'station', 'port'];

/** The mentions that can be asked about, measured from or searched round. */
export function placesMentioned(request: Request): Mention[] {
  return mentionsOf(
    request,
    'item',
    'venue',
    'outing',
    'area',
    'hub',
    'stay',
    'meal',
    'nth',
    'choice',
    'kind',
  ).filter((each) => each.type !== 'kind' || each.isDefinite);
}

export function anchorMeant(mention: Mention, request: Request, scene: Scene): Anchor | undefined {
  const anchors =
    'anchors' in mention
      ? mention.anchors
      : [listedAt(mention, scene)].flatMap((anchor) => anchor ?? []);
  if (mention.type === 'area' || mention.type === 'outing')
    return anchors.find(({ is }) => is === 'area');
  const [item] =
    mention.type === 'here' || mention.type === 'hub' ? [] : itemsMeant(mention, request, scene);
  return item ? anchorOf(item) : anchors[0];
}

/** What a question is about: something that it names, or else what "it" means. */
export function thingAsked(
  request: Request,
  scene: Scene,
  isImplied = says(request, PRONOUNS),
): Anchor | undefined {
  const places = placesMentioned(request);
  const mention = places.find(({ type }) => type === 'item' || type === 'venue') ?? places[0];
  if (mention) return anchorMeant(mention, request, scene);
  return isImplied ? anchorInFocus(scene) : undefined;
}

export function anchorInFocus(scene: Scene): Anchor | undefined {
  const [item] = plannedItems(scene.memory.focus, scene);
  return item ? anchorOf(item) : scene.memory.focus.find(({ is }) => is !== 'item');
}

/** "The airport" is the guide's first. */
export function hubImplied(request: Request, { guides }: Scene, lead = ''): Anchor | undefined {
  const kind = HUB_KINDS.find((each) =>
    says(request, [
      `${lead} the ${each}`.trim(),
      `${lead} ${each}`.trim(),
      `${lead} the train ${each}`.trim(),
    ]),
  );
  const hub = guides.flatMap(({ hubs }) => hubs).find((each) => each.kind === kind);
  return hub && { is: 'hub', name: hub.name };
}
