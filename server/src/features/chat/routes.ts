import { endpoints } from '@daymark/core/api/endpoints';

import type { Router } from '../../http/router';
import type { ChatService } from './service';

export function chatRoutes(route: Router, chat: ChatService): void {
  route(endpoints.sendMessage, ({ params, body, ...caller }) => chat.send(caller, params.id, body));
  route(endpoints.listMessages, ({ params, query, ...caller }) =>
    chat.list(caller, params.id, query.before),
  );
  route(endpoints.proposePicks, ({ params, body, ...caller }) =>
    chat.sendPicks(caller, params.id, body),
  );
  route(endpoints.applyProposal, ({ params, body, ...caller }) =>
    chat.act(caller, params.id, 'apply', body),
  );
  route(endpoints.discardProposal, ({ params, ...caller }) =>
    chat.act(caller, params.id, 'discard'),
  );
  route(endpoints.undoProposal, ({ params, ...caller }) => chat.act(caller, params.id, 'undo'));
}
