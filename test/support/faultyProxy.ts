import { once } from 'node:events';
import {
  Agent,
  type ClientRequest,
  createServer,
  type IncomingMessage,
  request,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

export type Fault =
  /** The server gets this much of the body, then both connections close. */
  | { kind: 'cut'; afterBytes: number }
  /** The server gets this much of the body, then neither side hears anything again, not even a close. */
  | { kind: 'halfOpen'; afterBytes: number }
  /** The server handles the request, and the client's connection closes in place of the reply. */
  | { kind: 'loseReply' }
  | { kind: 'throttle'; bytesPerSecond: number; roundTripMs?: number }
  /** The server gets nothing: a proxy or a captive portal answers with a page. */
  | { kind: 'html'; status: number };

export interface ProxiedRequest {
  method: string;
  path: string;
  headers: IncomingMessage['headers'];
  /** How much of the body has been passed on to the server. */
  bodyBytes: number;
  fault?: Fault;
}

const LOOPBACK = '127.0.0.1';

/** An HTTP proxy on loopback that fails as real networks do. */
export class FaultyProxy {
  /** The server's port. Set after the start, because the server needs the proxy's address as its PUBLIC_URL. */
  targetPort = 0;
  /** Decides for each request that no `failNext` waits for. */
  faultFor: (request: ProxiedRequest) => Fault | undefined = () => undefined;
  readonly requests: ProxiedRequest[] = [];

  private readonly planned: { method: string; fault: Fault }[] = [];
  private readonly agent = new Agent({ keepAlive: true });
  private readonly server = createServer({ requestTimeout: 0 }, (incoming, reply) => {
    this.handle(incoming, reply).catch(() => reply.destroy());
  });

  static async start(): Promise<FaultyProxy> {
    const proxy = new FaultyProxy();
    await once(proxy.server.listen(0, LOOPBACK), 'listening');
    return proxy;
  }

  get url(): string {
    return `http://${LOOPBACK}:${(this.server.address() as AddressInfo).port}`;
  }

  failNext(method: string, fault: Fault): void {
    this.planned.push({ method, fault });
  }

  async close(): Promise<void> {
    this.agent.destroy();
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  private async handle(incoming: IncomingMessage, reply: ServerResponse): Promise<void> {
    const { method = '', url: path = '', headers } = incoming;
    const seen: ProxiedRequest = { method, path, headers, bodyBytes: 0 };
    const fault = (seen.fault = this.takePlanned(method) ?? this.faultFor(seen));
    this.requests.push(seen);
    if (fault?.kind === 'html') return answerWithPage(incoming, reply, fault.status);

    const onward = request({
      host: LOOPBACK,
      port: this.targetPort,
      agent: this.agent,
      method,
      path,
      headers,
    });
    onward.on('response', (response) => void passReply(response, reply, fault));
    onward.on('error', () => fault?.kind === 'halfOpen' || reply.destroy());
    incoming.on('error', () => fault?.kind === 'halfOpen' || onward.destroy());

    const whole = await passBody(incoming, onward, seen);
    if (fault?.kind === 'cut') onward.destroy(new Error('Cut'));
    else if (whole) onward.end();
  }

  private takePlanned(method: string): Fault | undefined {
    const index = this.planned.findIndex((plan) => plan.method === method);
    return index === -1 ? undefined : this.planned.splice(index, 1)[0]?.fault;
  }
}

/** Tells whether the whole body went through. */
async function passBody(
  incoming: IncomingMessage,
  onward: ClientRequest,
  seen: ProxiedRequest,
): Promise<boolean> {
  const { fault } = seen;
  const limit = fault && 'afterBytes' in fault ? fault.afterBytes : Infinity;
  const startedAt = performance.now();
  for await (const chunk of incoming.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    const passed = chunk.subarray(0, limit - seen.bodyBytes);
    if (fault?.kind === 'throttle') {
      const dueAt = startedAt + ((seen.bodyBytes + passed.length) / fault.bytesPerSecond) * 1000;
      if (dueAt > performance.now()) await sleep(dueAt - performance.now());
    }
    await new Promise((flushed) => onward.write(passed, flushed));
    seen.bodyBytes += passed.length;
    if (passed.length < chunk.length) return false;
  }
  return true;
}

async function passReply(response: IncomingMessage, reply: ServerResponse, fault?: Fault): Promise<void> {
  if (fault && fault.kind !== 'throttle') {
    response.resume();
    if (fault.kind !== 'halfOpen') reply.destroy();
    return;
  }
  if (fault?.roundTripMs) await sleep(fault.roundTripMs);
  // A broken pipeline has already closed both sides, which is all that a proxy can do.
  pipeline(response, reply.writeHead(response.statusCode ?? 502, response.headers), () => undefined);
}

async function answerWithPage(
  incoming: IncomingMessage,
  reply: ServerResponse,
  status: number,
): Promise<void> {
  await once(incoming.resume(), 'end');
  reply.writeHead(status, { 'content-type': 'text/html' }).end(`<!doctype html><h1>${status}</h1>`);
}
