import { sessionSchema } from '@shiftreel/core/wire';

import type { Device } from '../device/Device';
import type { AuthApi, Backend } from './Backend';
import { createPlatformApi } from './createPlatformApi';
import { createUploadApi } from './createUploadApi';
import { HttpClient } from './HttpClient';
import { bodyOf } from './replies';

type HttpDevice = Pick<Device, 'apiUrl' | 'client' | 'transport'>;

function createAuthApi(device: HttpDevice): AuthApi {
  const http = new HttpClient(device);
  return {
    async confirmationPage(challenge) {
      await http.call({ url: '/health' });
      return `${device.apiUrl}/auth/messenger?client=${device.client}&challenge=${challenge}`;
    },

    async exchange(data) {
      return bodyOf(
        await http.call({ method: 'POST', url: '/auth/messenger/exchange', data }),
        sessionSchema,
      );
    },

    async signOut(token) {
      await new HttpClient(device, { token }).call({ method: 'POST', url: '/auth/sign-out', data: {} });
    },
  };
}

export function createHttpBackend(device: HttpDevice): Backend {
  return {
    auth: createAuthApi(device),
    signedInAs(credentials) {
      const http = new HttpClient(device, credentials);
      return { platform: createPlatformApi(http), uploads: createUploadApi(http) };
    },
  };
}
