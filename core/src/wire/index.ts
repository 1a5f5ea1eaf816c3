// An entry of its own, so that the browser app can show its first screen before zod has loaded.
export * from './auth.ts';
export * from './commits.ts';
export * from './fields.ts';
export * from './projects.ts';
export * from './submissions.ts';
export * from './uploads.ts';
