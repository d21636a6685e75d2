import { BINARY_MIME, type FileReply } from '@daymark/core/api/binary';
import { create as createContentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';

export function sendFileReply(
  reply: FastifyReply,
  { bytes, name, mime = BINARY_MIME }: FileReply,
): FastifyReply {
  return reply.type(mime).header('content-disposition', createContentDisposition(name)).send(bytes);
}
