import { formatContentRange, HEADERS } from '@shiftreel/core';
import axios, { type AxiosRequestConfig } from 'axios';

import type { Device } from '../device/Device';
import { DeviceError } from '../device/DeviceError';
import type { HttpReply, RangeRequest } from '../device/Transport';
import { ApiError } from './ApiError';
import type { Credentials } from './Backend';
import { errorFor } from './replies';

const CALL_TIMEOUT_MS = 15_000;
const OFFSET_CONFLICT = 409;

const isSuccess = (status: number): boolean => status >= 200 && status < 300;

/** Makes the platform's requests, and turns every way in which they fail into an ApiError. */
export class HttpClient {
  constructor(
    private readonly device: Pick<Device, 'apiUrl' | 'transport'>,
    private readonly credentials?: Credentials,
  ) {}

  call(
    request: Pick<AxiosRequestConfig, 'method' | 'url' | 'params' | 'data' | 'signal'>,
  ): Promise<HttpReply> {
    const response = axios.request<string>({
      ...request,
      baseURL: this.device.apiUrl,
      headers: this.headers(),
      timeout: CALL_TIMEOUT_MS,
      responseType: 'text',
      validateStatus: null,
    });
    return this.accept(
      response.then(({ status, headers, data }) => ({
        status,
        headers: headers as HttpReply['headers'],
        body: data,
      })),
      isSuccess,
    );
  }

  /** Has no deadline, since a slow link needs minutes for one chunk. The caller watches its progress. */
  putRange(request: Omit<RangeRequest, 'headers'>): Promise<HttpReply> {
    const headers = {
      ...this.headers(),
      'content-type': 'application/octet-stream',
      'content-range': formatContentRange(request.range),
    };
    return this.accept(
      this.device.transport.put({ ...request, headers }),
      (status) => isSuccess(status) || status === OFFSET_CONFLICT,
    );
  }

  private headers(): Record<string, string> {
    return {
      [HEADERS.timeZone]: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      ...(this.credentials && { authorization: `Bearer ${this.credentials.token}` }),
    };
  }

  private async accept(
    request: Promise<HttpReply>,
    isExpected: (status: number) => boolean,
  ): Promise<HttpReply> {
    const reply = await request.catch((error: unknown) => {
      throw error instanceof DeviceError ? error : new ApiError('unreachable');
    });
    if (isExpected(reply.status)) return reply;
    const error = errorFor(reply);
    if (error.fault === 'unauthorized') this.credentials?.onRejected?.();
    throw error;
  }
}
