import { once } from 'node:events';
import { type IncomingMessage, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import type { HttpReply, RangeRequest, Transport } from '../../app/src/utils/device/Transport.ts';

const PIECE_BYTES = 16 * 1024;

function* pieces(bytes: Uint8Array, onProgress: RangeRequest['onProgress']) {
  for (let sent = 0; sent < bytes.length; sent += PIECE_BYTES) {
    onProgress(sent);
    yield bytes.subarray(sent, sent + PIECE_BYTES);
  }
}

/** A device's transport on Node's own HTTP client, so that the app's engine can talk to a real server. */
export function nodeTransport(files: Map<string, Uint8Array>, spanBytes: number): Transport {
  return {
    spanBytes,
    runBySystem: false,
    async put({ url, headers, file, range, signal, onProgress }) {
      const body = files.get(file).subarray(range.start, range.end);
      const outgoing = request(url, {
        method: 'PUT',
        signal,
        headers: { ...headers, 'content-length': body.length },
      });
      const [[reply]] = await Promise.all([
        once(outgoing, 'response') as Promise<[IncomingMessage]>,
        pipeline(pieces(body, onProgress), outgoing),
      ]);
      return { status: reply.statusCode, headers: reply.headers, body: await text(reply) } as HttpReply;
    },
  };
}
