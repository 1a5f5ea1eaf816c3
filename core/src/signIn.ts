export const APP_SCHEME = 'shiftreel';
/** Where sign-in reopens the app with `?code=`: under the scheme on a phone, under the app's address in a browser. */
export const SIGN_IN_PATH = 'sign-in';
export const NOT_LINKED_MESSAGE = 'No linked account on the platform';
