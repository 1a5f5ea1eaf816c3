import { once } from 'node:events';
import { request } from 'node:http';

import { CHUNK_BYTES, formatContentRange } from '@shiftreel/core';

import type { ApiClient } from '../../../test/support/apiClient.ts';

export type UploadClient = ReturnType<typeof uploadClient>;

/** Speaks the upload protocol for one file, to the server that `url` names. */
export function uploadClient(client: ApiClient, url: string, file: Buffer) {
  const headersFor = (start: number, end: number) => ({
    authorization: `Bearer ${client.token}`,
    'content-type': 'application/octet-stream',
    'content-range': formatContentRange({ start, end, total: file.length }),
  });

  const put = (start = 0, end = file.length) =>
    client.request('PUT', url, file.subarray(start, end), headersFor(start, end));

  async function putInChunks(from = 0) {
    const replies = [];
    for (let start = from; start < file.length; start += CHUNK_BYTES) {
      replies.push(await put(start, Math.min(start + CHUNK_BYTES, file.length)));
    }
    return replies;
  }

  /** A request whose body the test feeds itself. `status` is null when its connection closes without a reply. */
  function beginPut(start = 0, end = file.length) {
    const outgoing = request(url, { method: 'PUT', headers: headersFor(start, end) });
    const status = once(outgoing, 'response').then(
      ([response]) => response.resume().statusCode,
      () => null,
    );
    let position = start;
    const sendUpTo = (to: number) =>
      new Promise((flushed) => {
        outgoing.write(file.subarray(position, to), flushed);
        position = to;
      });
    return { status, sendUpTo, end: () => outgoing.end(), cut: () => outgoing.destroy() };
  }

  const head = () => client.request('HEAD', url);
  return {
    id: url.slice(url.lastIndexOf('/') + 1),
    url,
    headersFor,
    put,
    putInChunks,
    beginPut,
    head,
    offset: async () => Number((await head()).headers['upload-offset']),
    cancel: () => client.request('DELETE', url),
    via: (origin: string) => uploadClient(client, origin + new URL(url).pathname, file),
  };
}

export async function openUpload(client: ApiClient, file: Buffer) {
  const { status, body } = await client.post('/uploads', { sizeBytes: file.length });
  if (status !== 201) throw new Error(`Could not open an upload: ${body.message}`);
  return uploadClient(client, body.uploadSessionUrl, file);
}
