import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { getCannedReply } from './cannedReplies';

interface ProviderRequest {
  path: string | undefined;
  authorization: string | undefined;
  body: { model: string; messages: { role: string; content: string }[] };
}

export function sendJson(response: ServerResponse, status: number, body: object): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

export function sendCompletion(
  response: ServerResponse,
  message: { content?: string | object[]; refusal?: string },
  finishReason = 'stop',
): void {
  sendJson(response, 200, {
    id: 'chatcmpl-fake',
    object: 'chat.completion',
    choices: [
      {
        index: 0,
        finish_reason: finishReason,
        message: { role: 'assistant', content: null, refusal: null, ...message },
      },
    ],
  });
}

/** A loopback HTTP server that implements the OpenAI-compatible chat completions protocol. */
export class FakeModelProvider {
  readonly requests: ProviderRequest[] = [];

  /** Replace it to delay, fail or refuse. */
  sendResponse = (response: ServerResponse, { body }: ProviderRequest): void =>
    sendCompletion(response, { content: getCannedReply(body.messages.at(-1)?.content ?? '') });

  private readonly server = createServer((request, response) => {
    this.handleRequest(request, response).catch(() => response.destroy());
  });

  get baseUrl(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}/v1`;
  }

  async startListening(): Promise<void> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
  }

  stopListening(): void {
    this.server.close().closeAllConnections();
  }

  /** Resolves to the next request's response, which stays open until the caller ends it. */
  interceptNextResponse(): Promise<ServerResponse> {
    return new Promise((resolve) => {
      this.sendResponse = resolve;
    });
  }

  private async handleRequest(incomingRequest: IncomingMessage, response: ServerResponse): Promise<void> {
    const request = {
      path: incomingRequest.url,
      authorization: incomingRequest.headers.authorization,
      body: (await json(incomingRequest)) as ProviderRequest['body'],
    };
    this.requests.push(request);
    this.sendResponse(response, request);
  }
}
