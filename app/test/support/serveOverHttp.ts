import { parseContentRange } from '@shiftreel/core';

import { BackendStandIn } from '../../../test/stand-ins/BackendStandIn';
import { type HttpRequest, network } from '../native/network';

const STATUS_OF = { unauthorized: 401, gone: 404, unavailable: 503 };

const json = (status: number, body: object) => ({ status, headers: {}, body: JSON.stringify(body) });

// iOS keeps the capitals of header names.
const at = ({ offset, platformFileId }) => ({
  status: 204,
  headers: { 'Upload-Offset': String(offset), ...(platformFileId && { 'Upload-File-Id': platformFileId }) },
  body: '',
});

/** An in-memory platform that takes a job's calls from the phone's network, so that they cross the real transport. */
export function serveOverHttp() {
  let fileSoFar = Buffer.alloc(0);
  const backend = new BackendStandIn(() => fileSoFar);
  Object.defineProperty(backend.link, 'isDown', { get: () => network.type === 'none' && !fileSoFar.length });

  async function append(uploads, id: string, { headers, body }: HttpRequest) {
    const { start } = parseContentRange(headers['content-range']);
    fileSoFar = Buffer.concat([Buffer.alloc(start), body]);
    const chunk = { range: { start, end: fileSoFar.length }, onProgress() {} };
    const position = await uploads
      .append(id, chunk, new AbortController().signal)
      .finally(() => (fileSoFar = Buffer.alloc(0)));
    return position.platformFileId ? json(200, position) : at(position);
  }

  async function route(request: HttpRequest) {
    const { method, url, headers, body } = request;
    const { uploads, platform } = backend.signedInAs({ token: headers.authorization.replace('Bearer ', '') });
    const [date, id] = `/${url}`.split('/').slice(-2);

    if (method === 'PUT') return append(uploads, id, request);
    if (method === 'HEAD') return at(await uploads.position(id));
    if (method === 'DELETE') return json(204, { cancelled: await uploads.cancel(id) });
    if (id === 'send') return json(200, await platform.send(date, JSON.parse(body)));
    return json(201, { uploadSessionUrl: await uploads.open(JSON.parse(body).sizeBytes) });
  }

  network.answer = (request) =>
    route(request).catch(({ fault, message }) => json(STATUS_OF[fault] ?? 500, { code: fault, message }));
  return backend;
}
