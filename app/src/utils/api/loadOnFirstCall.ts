import { ApiError } from './ApiError';
import type { Backend } from './Backend';

/** Stands for an API, all of whose members are async functions, that has yet to be loaded. */
function deferred<Api extends object>(load: () => Promise<Api>): Api {
  return new Proxy({} as Api, {
    get:
      (_, name) =>
      async (...args: unknown[]) => {
        const api = await load().catch(() => {
          throw new ApiError('unreachable');
        });
        return (api[name as keyof Api] as (...args: unknown[]) => Promise<unknown>)(...args);
      },
  });
}

/** Lets the browser show its first screen without the HTTP client and the schemas, a fifth of the script. */
export function loadOnFirstCall(load: () => Promise<Backend>): Backend {
  return {
    auth: deferred(async () => (await load()).auth),
    signedInAs: (credentials) => ({
      platform: deferred(async () => (await load()).signedInAs(credentials).platform),
      uploads: deferred(async () => (await load()).signedInAs(credentials).uploads),
    }),
  };
}
