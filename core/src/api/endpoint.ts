import { z } from 'zod';

/** One route of the API. The server, its OpenAPI page and the app's client are all made from these. */
export type Endpoint = {
  summary: string;
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  /** The least that a caller must be. `guest` is anyone with a session. */
  access: 'public' | 'guest' | 'member' | 'premium';
  /** The rate limit that its calls count against. */
  rate?: 'new-guest' | 'sign-in' | 'costly' | 'checkout' | 'photo' | 'export' | 'webhook';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Overrides the server's default limit on the size of the request body. */
  maxBodyBytes?: number;
  reply: z.ZodType;
};

export type Endpoints = Record<string, Endpoint>;

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type RequestOf<Route extends Endpoint> = {
  [Key in Part & keyof Route]: z.input<Route[Key]>;
};

/** What a handler receives, with defaults filled in. */
export type ParsedRequestOf<Route extends Endpoint> = {
  [Key in Part & keyof Route]: z.output<Route[Key]>;
};

export type ReplyOf<Route extends Endpoint> = z.output<Route['reply']>;

export const idParamsSchema = z.object({ id: z.uuid() });
export const emptySchema = z.object({});
