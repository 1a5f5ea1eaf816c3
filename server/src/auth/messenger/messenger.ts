/** One visit to the messenger, from leaving for it until coming back. */
export interface Confirmation {
  /** Where the messenger sends the person back to, with `state` in the query. */
  callbackUrl: string;
  state: string;
  /** The server's own PKCE verifier, not the app's. */
  verifier: string;
}

/** A messenger in which people can confirm who they are. */
export abstract class Messenger {
  /** As on the button: "Confirm in Telegram". */
  abstract readonly name: string;

  abstract confirmationUrl(confirmation: Confirmation): Promise<string>;

  /** The account that the callback's query proves, as `provider:id`, or null if the person cancelled. */
  abstract confirmedAccount(query: URLSearchParams, confirmation: Confirmation): Promise<string | null>;
}
