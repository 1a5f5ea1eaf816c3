import { SIGN_IN_PATH } from './signIn.ts';

/** The path of each screen in the browser app. */
export const PAGE_PATHS = {
  SignIn: SIGN_IN_PATH,
  Home: '',
  Day: 'day/:date',
  Compression: 'day/:date/video',
  Report: 'day/:date/report',
  Share: 'share',
};

/** The URL paths that serve the browser app. `*` replaces the first parameter and everything after it. */
export const PAGE_URL_PATTERNS = [
  ...new Set(Object.values(PAGE_PATHS).map((path) => `/${path.replace(/:.*/, '*')}`)),
];
