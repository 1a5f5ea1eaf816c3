import { describe, expect, it } from 'vitest';

import { dayStatus } from './dayStatus';
import { hasChangedSinceSend, planSend } from './planSend';

const day = ({ job, report, went = [], off, ...rest }) => ({
  reportEnabled: true,
  switches: { sendVideo: off !== 'video', sendReport: off !== 'report' },
  job: job && { id: 'job', stage: { state: job } },
  report: report && { id: 'report', status: { state: report } },
  submissions: {
    items: went.map((type) => ({ type, submittedAt: new Date(2027, 0, 4, 17, 5).toISOString() })),
  },
  ...rest,
});

it.each([
  ['NotStarted', {}],
  ['Draft', { report: 'Draft' }],
  ['Draft', { job: 'Uploaded' }],
  ['InProgress', { job: 'Uploading', report: 'Draft' }],
  ['InProgress', { report: 'Ready', intent: { report: {} } }],
  ['Failed', { job: 'Failed', report: 'Ready' }],
  ['PartlySent', { job: 'Failed', went: ['Report'] }],
  ['PartlySent', { report: 'Failed', went: ['Video'] }],
  ['PartlySent', { went: ['Video'] }],
  ['Sent', { went: ['Video', 'Report'] }],
  ['Sent', { job: 'Uploaded', off: 'video', went: ['Report'] }],
  ['Sent', { reportEnabled: false, report: 'Draft', went: ['Video'] }],
  ['Draft', { report: 'Draft', went: ['Video', 'Report'] }],
])('gives the badge %s for %j', (status, facts) => {
  expect(dayStatus(day(facts))).toBe(status);
});

describe('the Send button', () => {
  const planOf = (facts) => planSend(day(facts), day(facts).report);

  it.each([
    {},
    { report: 'Draft' },
    { job: 'Queued', off: 'video' },
    { job: 'Failed' },
    { job: 'Failed', report: 'Sent' },
    { report: 'Ready', reportEnabled: false },
    { job: 'Uploading', report: 'Ready', intent: { jobId: 'job', report: { id: 'report' } } },
  ])('is off for %j', (facts) => {
    expect(planOf(facts).enabled).toBe(false);
  });

  it('takes a video from the moment it is queued', () => {
    expect(planOf({ job: 'Queued', report: 'Ready' })).toMatchObject({
      label: 'Send',
      hint: 'Both go out as soon as the upload ends',
      warning: null,
    });
  });

  it('says when it leaves an unready report behind, but not to someone without reports', () => {
    expect(planOf({ job: 'Uploaded', report: 'Draft' }).label).toBe('Send video only');
    expect(planOf({ job: 'Uploaded', reportEnabled: false }).label).toBe('Send');
  });

  it('does not promise a report that became ready after the video was set to send', () => {
    expect(planOf({ job: 'Uploading', report: 'Ready', intent: { jobId: 'job' } })).toMatchObject({
      label: 'Send report too',
      hint: 'The video goes out as soon as the upload ends',
    });
  });

  it('offers to send the changes made since it was pressed', () => {
    const facts = { job: 'Uploading', report: 'Ready', intent: { jobId: 'job', report: { id: 'earlier' } } };
    expect(hasChangedSinceSend(day(facts))).toBe(true);
    expect(planOf(facts).label).toBe('Send changes');
  });

  it('stops speaking of a waiting report once reports are switched off', () => {
    const intent = { jobId: 'job', report: { id: 'report' } };
    expect(planOf({ job: 'Uploading', report: 'Ready', intent, reportEnabled: false }).hint).toBe(
      'The video goes out as soon as the upload ends',
    );
  });

  it('warns before a report goes again', () => {
    expect(planOf({ report: 'Sent', went: ['Report'] })).toMatchObject({
      label: 'Send again',
      warning: 'Already submitted at 17:05 — send again?',
    });
  });

  it('does not repeat a sent report along with a late video', () => {
    expect(planOf({ job: 'Queued', report: 'Sent', went: ['Report'] })).toMatchObject({
      report: null,
      warning: null,
    });
  });
});
