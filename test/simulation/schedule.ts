import fc from 'fast-check';

import { ENCODER_FAULTS } from '../stand-ins/EncoderStandIn.ts';

const NETWORK_FAULTS = ['cut', 'halfOpen', 'loseReply', 'intercepted', 'unavailable', 'refused'] as const;
export type NetworkFault = (typeof NETWORK_FAULTS)[number];
export type Call = 'open' | 'append' | 'position' | 'cancel' | 'send';

const daysAgo = fc.nat(1);

function step<const Type extends string, Fields extends object>(
  weight: number,
  type: Type,
  fields = {} as { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  return { weight, arbitrary: fc.record<Fields>(fields).map((drawn) => ({ type, ...drawn })) };
}

const anyStep = fc.oneof(
  step(6, 'addVideo', { daysAgo, compress: fc.boolean() }),
  step(5, 'writeReport', { daysAgo }),
  step(8, 'pressSend', { daysAgo, twice: fc.boolean() }),
  step(1, 'sendReportNow', { daysAgo }),
  step(1, 'cancel', { daysAgo, sendReport: fc.boolean() }),
  step(2, 'retry', { daysAgo }),
  step(9, 'networkFault', {
    fault: fc.constantFrom(...NETWORK_FAULTS),
    call: fc.constantFrom<Call>('open', 'append', 'append', 'append', 'position', 'cancel', 'send', 'send'),
  }),
  step(2, 'encoderFault', { fault: fc.constantFrom(...ENCODER_FAULTS) }),
  step(2, 'network', { state: fc.constantFrom('up', 'up', 'off', 'dead') }),
  step(1, 'disk', { isFull: fc.boolean() }),
  step(1, 'expireUploads'),
  step(1, 'endSession', { colleagueSignsIn: fc.boolean() }),
  step(4, 'killApp', { afterSteps: fc.nat(120) }),
  step(8, 'wait', { ms: fc.constantFrom(500, 2000, 5000, 20_000) }),
);

export type Step = typeof anyStep extends fc.Arbitrary<infer Drawn> ? Drawn : never;

/** What a user does and what goes wrong meanwhile, in any order. */
export const anySchedule = fc.array(anyStep, { maxLength: 40, size: 'max' });
