import type { Endpoint } from './endpoint';

export type AnyRequest = {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
};

/** Returns the endpoint's path with `params` substituted and `query` appended, both URL-encoded. */
export function buildRequestPath(
  { path }: Endpoint,
  { params = {}, query = {} }: AnyRequest,
): string {
  const route = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]): [string, string][] =>
      value === undefined ? [] : [[name, String(value)]],
    ),
  ).toString();
  return search ? `${route}?${search}` : route;
}
