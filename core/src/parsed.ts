/** What a person typed, read: the value, or a message to show beside the field. */
export type Parsed<Value> = { ok: true; value: Value } | { ok: false; message: string };

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Reads "1.5" and "1,5" alike. NaN for anything else, exponents and signs included. */
export function readDecimal(text: string): number {
  return DECIMAL.test(text) ? Number(text.replace(',', '.')) : NaN;
}
