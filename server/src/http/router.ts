import { BINARY_MIME, bytesSchema, fileReplySchema } from '@daymark/core/api/binary';
import type { Endpoint, ParsedRequestOf, ReplyOf } from '@daymark/core/api/endpoint';
import { errorReplySchema } from '@daymark/core/api/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { type Authenticate, type Caller, requireAccess } from './access';
import { ApiError } from './apiError';
import { sendFileReply } from './fileReply';

type Call<Route extends Endpoint> = ParsedRequestOf<Route> &
  (Route['access'] extends 'public' ? unknown : Caller);

/** A Buffer is a reply that is already serialised. */
type Result<Route extends Endpoint> = ReplyOf<Route> | Buffer;

type Handler<Route extends Endpoint> = (
  call: Call<Route>,
) => Result<Route> | Promise<Result<Route>>;

/** Serves an endpoint. Its handler runs only for a caller with access, and with input that is valid. */
export type Router = <Route extends Endpoint>(endpoint: Route, handler: Handler<Route>) => void;

export function createRouter(app: FastifyInstance, authenticate: Authenticate): Router {
  app.decorateRequest('caller', null);

  async function admit(request: FastifyRequest, access: Endpoint['access']): Promise<void> {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = token && (await authenticate(token));
    if (!caller) throw new ApiError('unauthorized', 'Your session is missing or has expired');
    requireAccess(caller.user, access);
    request.setDecorator('caller', caller);
  }

  return <Route extends Endpoint>(endpoint: Route, handler: Handler<Route>) => {
    const { method, path, summary, access, params, query, body } = endpoint;
    const isFileReply = endpoint.reply === fileReplySchema;
    app.route({
      method,
      url: path,
      bodyLimit: endpoint.maxBodyBytes,
      config: { rate: endpoint.rate },
      schema: {
        summary,
        ...(body === bytesSchema && { consumes: [BINARY_MIME] }),
        ...(isFileReply && { produces: [BINARY_MIME] }),
        security: access === 'public' ? [] : [{ session: [] }],
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        response: { 200: isFileReply ? bytesSchema : endpoint.reply, default: errorReplySchema },
      },
      onRequest: async (request, reply) => {
        reply.header('cache-control', 'no-store');
        if (access !== 'public') await admit(request, access);
      },
      handler: async (request, reply) => {
        const result = await handler({
          params: request.params,
          query: request.query,
          body: request.body,
          ...request.getDecorator<Caller | null>('caller'),
        } as Call<Route>);
        if (isFileReply) return sendFileReply(reply, fileReplySchema.parse(result));
        reply.type('application/json; charset=utf-8');
        return Buffer.isBuffer(result) ? result : JSON.stringify(result);
      },
    });
  };
}
