// The launcher and the server both use these. They stand apart so that the launcher need not load the server.
export const MAILBOX_PATH = '/dev/mailbox';
export const MESSENGER_NAME = 'Demo Messenger';
export const SERVER_READY = 'Running, with the demo data in place';
