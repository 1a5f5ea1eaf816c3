import { CHUNK_BYTES } from '@shiftreel/core';
import axios from 'axios';

import type { HttpReply, Transport } from '../Transport';
import type { BrowserFiles } from './BrowserFiles';

export function createTransport(files: BrowserFiles): Transport {
  return {
    spanBytes: CHUNK_BYTES,
    runBySystem: false,
    async put({ url, headers, file, range, signal, onProgress }) {
      // A slice is only a reference: the browser streams it from disk, past the page's memory.
      const body = (await files.content(file)).slice(range.start, range.end);
      const reply = await axios.put<string>(url, body, {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ loaded }) => onProgress(loaded),
      });
      return { status: reply.status, headers: reply.headers as HttpReply['headers'], body: reply.data };
    },
  };
}
