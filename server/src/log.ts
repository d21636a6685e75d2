import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { type DestinationStream, pino } from 'pino';

export type Log = FastifyBaseLogger;

export function createLog(level: string, destination?: DestinationStream): Log {
  return pino({ level, serializers: { err: describeError } }, destination);
}

/** A failed query's error quotes its parameters, and a driver's carries the row, so neither is logged whole. */
function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { query: error.query, ...describeError(error.cause) };
  }
  if (!(error instanceof Error)) return { message: String(error) };
  return { type: error.name, message: error.message, stack: error.stack };
}
