import { createHash, randomUUID } from 'node:crypto';

import { KB } from '@shiftreel/core';
import { createStore } from 'zustand/vanilla';

import type { Activity, NotificationAction } from '../../app/src/utils/device/Background.ts';
import type { Connection, Device } from '../../app/src/utils/device/Device.ts';
import { DeviceError } from '../../app/src/utils/device/DeviceError.ts';
import type { VideoFacts } from '../../app/src/utils/device/Encoder.ts';
import type { Reminder } from '../../app/src/utils/device/Reminders.ts';
import { Inbox } from '../../app/src/utils/device/shared/Inbox.ts';
import type { OfferedVideo } from '../../app/src/utils/device/VideoPicker.ts';
import { EncoderStandIn } from './EncoderStandIn.ts';
import { Process } from './Process.ts';
import type { Clock } from './VirtualClock.ts';

export const SPAN_BYTES = 32 * KB;
export const RECORDING_BYTES = 5 * SPAN_BYTES;

/** A phone in memory. What it stores outlives each launch. */
export class DeviceStandIn {
  readonly storage = new Map<string, string>();
  readonly secrets = new Map<string, string>();
  readonly files = new Map<string, Buffer>();
  readonly encoder = new EncoderStandIn(this.files);
  readonly connection = createStore<Connection>(() => 'wifi');
  readonly onScreen = createStore(() => true);
  isFull = false;
  freeBytes = Infinity;
  /** Like an iPhone: it encodes only on screen, and the system runs its transfers. */
  suspendsApps = false;
  spanBytes = SPAN_BYTES;
  nextPick: () => Promise<OfferedVideo | null> = async () => this.recording();
  readonly shown: (Activity | null)[] = [];
  reminders: Reminder[] = [];
  readonly alerts: Omit<Reminder, 'at'>[] = [];

  process = new Process();
  codes = new Inbox<string>();
  shares = new Inbox<[OfferedVideo, ...OfferedVideo[]]>();
  taps = new Inbox<NotificationAction>();
  wake = async () => {};

  constructor(private readonly clock: Clock) {}

  recording(facts: Partial<VideoFacts> = {}): OfferedVideo {
    return this.offer((name) => this.encoder.write(name, { bytes: RECORDING_BYTES, ...facts }));
  }

  offer(write: (name: string) => unknown): OfferedVideo {
    const copyTo = async (name: string) => ({ stored: this.write(() => write(name)) });
    return { copyTo };
  }

  /** Kills the last launch and gives the device of a new one. */
  launch(): Device {
    this.process.stepsLeft = 0;
    const process = (this.process = new Process());
    [this.codes, this.shares, this.taps] = [new Inbox(), new Inbox(), new Inbox()];
    this.encoder.running = 0;
    const { wait } = process.own({ wait: this.clock.wait });

    return {
      client: 'phone',
      randomId: randomUUID,
      sha256Base64: async (text) => createHash('sha256').update(text).digest('base64'),
      storage: { ...process.own(this.keyValues(this.storage)), onOutsideChange: () => () => undefined },
      secrets: process.own(this.keyValues(this.secrets)),
      files: process.own(this.folder()),
      signIn: { open: async () => undefined, onCode: this.codes.listen },
      picker: { sources: ['gallery'], pick: () => this.nextPick(), onShared: this.shares.listen },
      encoder: {
        outputCopies: 1,
        needsScreen: this.suspendsApps,
        ...process.own({
          probe: (name) => this.encoder.probe(name),
          thumbnail: (_video, image) => this.write(() => this.files.set(image, Buffer.from('picture'))),
          compress: (order) => this.write(() => this.encoder.compress(order, wait)),
        }),
      },
      transport: { spanBytes: this.spanBytes, runBySystem: this.suspendsApps },
      background: {
        wait,
        show: (activity) => process.isAlive && this.shown.push(activity),
        onAction: this.taps.listen,
        onWake: (work) => (this.wake = work),
        exclusively: (_name, _signal, work) => work(),
      },
      reminders: process.own({
        allow: async () => true,
        showNow: async (alert) => void this.alerts.push(alert),
        replaceAll: async (all) => void (this.reminders = all),
      }),
      connection: this.connection,
      canHoldForWifi: true,
      onScreen: this.onScreen,
    } as Device;
  }

  private async write(change: () => unknown) {
    if (this.isFull) throw new DeviceError('noSpace');
    await change();
  }

  private keyValues(values: Map<string, string>) {
    return {
      get: async (key: string) => values.get(key) ?? null,
      set: (key: string, value: string) => this.write(() => values.set(key, value)),
      remove: async (key: string) => void values.delete(key),
      entries: async (prefix: string) => [...values].filter(([key]) => key.startsWith(prefix)),
    };
  }

  private folder() {
    return {
      list: async () => [...this.files.keys()],
      size: async (name: string) => this.files.get(name)?.length ?? null,
      remove: async (name: string) => void this.files.delete(name),
      freeBytes: async () => this.freeBytes,
      open: async (name: string) => {
        const content = this.files.get(name);
        return {
          size: content.length,
          read: async (offset: number, length: number) =>
            new Uint8Array(content.subarray(offset, offset + length)),
          write: async (offset: number, bytes: Uint8Array) => content.set(bytes, offset),
          close: async () => undefined,
        };
      },
    };
  }
}
