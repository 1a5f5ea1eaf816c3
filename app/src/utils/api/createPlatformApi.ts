import { decodeRepositoryNames, HEADERS } from '@shiftreel/core';
import {
  commitSchema,
  profileSchema,
  projectSchema,
  reportInForceSchema,
  sendResultSchema,
  submittedDaySchema,
  submittedItemSchema,
} from '@shiftreel/core/wire';
import type { ZodType } from 'zod';

import { ApiError } from './ApiError';
import type { PlatformApi } from './Backend';
import type { HttpClient } from './HttpClient';
import { bodyOf } from './replies';

export function createPlatformApi(http: HttpClient): PlatformApi {
  const get = async <Body>(schema: ZodType<Body>, url: string, params?: object): Promise<Body> =>
    bodyOf(await http.call({ url, params }), schema);

  return {
    profile: () => get(profileSchema, '/me'),
    projects: () => get(projectSchema.array(), '/projects'),
    days: (range) => get(submittedDaySchema.array(), '/days', range),
    submitted: (date) => get(submittedItemSchema.array(), `/days/${date}/submitted`),
    reportInForce: (date) => get(reportInForceSchema, `/days/${date}/report`),

    async commits(date, { refresh }) {
      const reply = await http.call({ url: '/commits', params: { date, refresh } });
      return {
        commits: bodyOf(reply, commitSchema.array()),
        staleRepositories: decodeRepositoryNames(reply.headers[HEADERS.staleRepositories]),
      };
    },

    async send(date, request, signal) {
      const reply = await http.call({ method: 'POST', url: `/days/${date}/send`, data: request, signal });
      const result = bodyOf(reply, sendResultSchema);
      if ((request.videoFileId && !result.video) || (request.report && !result.report)) {
        throw new ApiError('intercepted');
      }
      return result;
    },
  };
}
