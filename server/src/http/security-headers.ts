import type { SecurityHeadersOptions } from '@nestjs/common';
import { APP_SCHEME } from '@shiftreel/core';

const SELF = "'self'";
const NONE = "'none'";

export function securityHeaders(publicUrl: string): SecurityHeadersOptions {
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        'default-src': NONE,
        'base-uri': NONE,
        'frame-ancestors': NONE,
        // The browser app's AAC encoder is WebAssembly in a blob: worker.
        'script-src': [SELF, "'wasm-unsafe-eval'"],
        'worker-src': [SELF, 'blob:'],
        'style-src': [SELF, "'unsafe-inline'"],
        'img-src': [SELF, 'blob:', 'data:'],
        'media-src': [SELF, 'blob:', 'data:'],
        'font-src': SELF,
        'manifest-src': SELF,
        'connect-src': SELF,
        // This also governs the redirect after a form, which is how sign-in reopens the phone app.
        'form-action': [SELF, publicUrl, `${APP_SCHEME}:`],
      },
    },
    strictTransportSecurity: publicUrl.startsWith('https:') && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  };
}
