import fc from 'fast-check';
import { expect, it } from 'vitest';

import { reduceJob } from './reduceJob';

const EVENT_TYPES =
  'started interrupted scaledDown overshot compressed sessionOpened offsetConfirmed sessionLost uploaded attached failed retried resized'.split(
    ' ',
  );

// A Cancel ends the job, so it is kept rare.
const anyEventType = fc.oneof(
  { weight: 60, arbitrary: fc.constantFrom(...EVENT_TYPES) },
  fc.constant('cancelled'),
);

/** Every state that a job goes through, for events in any order. Each event carries its own output and session. */
const anyHistory = fc.array(anyEventType, { minLength: 40, maxLength: 80 }).map((types) => {
  const jobs = [{ plan: {}, overshootBytes: null, stage: { state: 'Queued' } }];
  for (const [index, type] of types.entries()) {
    const event = { type, output: { file: `file-${index}` }, session: { url: `url-${index}` }, plan: {} };
    jobs.push(reduceJob(jobs.at(-1), event));
  }
  return jobs.map(({ stage }) => stage);
});

it('never changes the file to upload, so an upload cannot continue with re-encoded bytes', () => {
  fc.assert(
    fc.property(anyHistory, (stages) => {
      const since = stages.findIndex((stage) => stage.output);
      fc.pre(since >= 0);
      for (const stage of stages.slice(since)) {
        expect(['Queued', 'Compressing']).not.toContain(stage.state);
        expect(stage.output ?? stages[since].output).toBe(stages[since].output);
      }
    }),
  );
});

it('drops every event once a job is Attached or Cancelled', () => {
  fc.assert(
    fc.property(anyHistory, (stages) => {
      const ended = stages.find(({ state }) => state === 'Attached' || state === 'Cancelled');
      fc.pre(ended !== undefined);
      expect(stages.at(-1)).toBe(ended);
    }),
  );
});

it('hands a cancelled job the session that it must free', () => {
  fc.assert(
    fc.property(anyHistory, (stages) => {
      const at = stages.findIndex(({ state }) => state === 'Cancelled');
      fc.pre(at > 0);
      const before = stages[at - 1].resumeFrom ?? stages[at - 1];
      expect(stages[at].session).toBe(before.session ?? null);
    }),
  );
});
