export type DeviceFault =
  /** Access to the gallery was refused. */
  | 'permission'
  | 'noSpace'
  /** The browser could not fetch its video code. */
  | 'offline'
  | 'empty'
  /** The file cannot be read as a video, or has no picture. */
  | 'notVideo'
  /** The file ends before its stated length. */
  | 'truncated'
  /** The system stopped the encoder because the app left the screen. */
  | 'interrupted';

/** A failure that the app has an answer to. Device services reject with anything else as it comes. */
export class DeviceError extends Error {
  constructor(
    readonly fault: DeviceFault,
    options?: ErrorOptions,
  ) {
    super(fault, options);
  }
}

export function deviceFaultOf(error: unknown): DeviceFault | null {
  return error instanceof DeviceError ? error.fault : null;
}
