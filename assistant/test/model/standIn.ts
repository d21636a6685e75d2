import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

export type Respond = (response: ServerResponse) => void;

type Call = [name: string, input: object | string];

export function completion(message: object, finishReason = 'stop'): Respond {
  const choices = [
    { index: 0, message: { role: 'assistant', ...message }, finish_reason: finishReason },
  ];
  return (response) =>
    response.setHeader('content-type', 'application/json').end(JSON.stringify({ choices }));
}

export function calling(calls: Call[], finishReason = 'tool_calls'): Respond {
  const toolCalls = calls.map(([name, input], index) => ({
    id: `call-${index}`,
    type: 'function',
    function: { name, arguments: typeof input === 'string' ? input : JSON.stringify(input) },
  }));
  return completion({ content: null, tool_calls: toolCalls }, finishReason);
}

/** An OpenAI-compatible server for one test. It gives the responses in turn, and then repeats the last. */
export async function startStandIn(...responses: Respond[]) {
  const requests: { path?: string; authorization?: string; body: string }[] = [];
  const server = createServer((request, response) => {
    void text(request).then((body) => {
      const respond = responses[requests.length] ?? responses.at(-1)!;
      requests.push({ path: request.url, authorization: request.headers.authorization, body });
      respond(response);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`, requests };
}
