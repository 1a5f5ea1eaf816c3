import { MB } from '@shiftreel/core';

import { pass, passUntil } from './native/clock';
import { disk } from './native/disk';
import { bringToFront, isAndroid, minimize } from './native/lifecycle';
import { browser, openLink } from './native/links';
import { notifications, tapNotification } from './native/notifications';
import { library, USERS_VIDEO } from './native/pickers';
import { shareVideo } from './native/shareIntent';
import { keychain } from './native/smallModules';
import { killProcess } from './native/state';
import { filesLeft, launchedApp, SIGN_IN_LINK, signedInApp, TODAY } from './support/PhoneApp';
import { recording } from './support/recording';

const video = recording('rotated', { size: 2 * MB });

describe('a sign-in code', () => {
  test('from the browser is exchanged once, and only the session stays in secure storage', async () => {
    const app = await signedInApp();
    await pass(1000);

    expect(app.backend.auth.exchanges).toEqual([{ code: 'employee', verifier: expect.any(String) }]);
    expect([...keychain.items.keys()]).toEqual(['session']);
  });

  test('from a link in a mail signs in and closes the page', async () => {
    const app = await launchedApp();
    await app.openSignInPage();
    bringToFront();
    openLink(SIGN_IN_LINK);
    await passUntil(() => app.workspace);

    expect(browser.page).toBeNull();
  });

  test('signs in from a cold start', async () => {
    const app = await launchedApp();
    await app.openSignInPage();
    bringToFront();
    await pass(100);
    killProcess();
    openLink(SIGN_IN_LINK);
    app.start();
    await passUntil(() => app.workspace);

    expect(app.workspace.session.userId).toBe('employee');
  });
});

describe('a picked video', () => {
  test.each(['gallery', 'files'])('from %s is kept once, under a name of the app', async (source) => {
    const app = await signedInApp();
    Object.assign(library, { choice: video, onlyInICloud: !isAndroid });
    await app.services.intake.pick(source, TODAY);
    await passUntil(() => app.held?.isStored);

    expect(app.held).toMatchObject({ hasThumbnail: true, video: { width: 180, height: 320, bytes: 2 * MB } });
    expect(filesLeft()).toEqual(['jpg', 'source.mp4']);
    expect(disk.files.has(USERS_VIDEO)).toBe(isAndroid && source === 'files');
  });

  test.each([
    ['gallery', { bytes: Buffer.from('text') }, "This file isn't a video"],
    ['files', { bytes: Buffer.from('text') }, "This file isn't a video"],
    ['gallery', video, 'Not enough free space'],
    ['files', video, 'Not enough free space'],
  ])('from %s that cannot be taken gets a message (%#)', async (source, choice, title) => {
    const { intake } = (await signedInApp()).services;
    library.choice = choice;
    disk.capacity = MB;
    await intake.pick(source, TODAY);
    await pass(500);

    expect([intake.problem.getState().title, filesLeft()]).toEqual([title, []]);
  });

  test('needs access to the library only on iOS', async () => {
    const { intake } = (await signedInApp()).services;
    Object.assign(library, { choice: video, accessGranted: false });

    expect(await intake.pick('gallery', TODAY)).toBe(isAndroid);
    expect(intake.problem.getState()?.needsSettings ?? false).toBe(!isAndroid);
  });
});

describe('a shared video', () => {
  test('is taken once by a running app, and leaves no other copy', async () => {
    const app = await signedInApp();
    minimize();
    shareVideo(video);
    await passUntil(() => app.held?.isStored);
    const { id } = app.held;
    minimize();
    bringToFront();
    await pass(1000);

    expect(app.held).toMatchObject({ id, date: null });
    expect(filesLeft()).toEqual(['jpg', 'source.mp4']);
  });

  test('is held through a restart and sign-in', async () => {
    shareVideo(video);
    const app = await launchedApp();
    await passUntil(() => app.held?.isStored);
    killProcess();
    await app.launch();
    await app.signIn();

    expect(app.held).toMatchObject({ ownerId: 'employee', isStored: true, video: { bytes: 2 * MB } });
  });
});

describe('a reminder', () => {
  const scheduled = () => [...notifications.scheduled.values()];

  test('is set for each working day at the chosen time, until that day is sent', async () => {
    const app = await launchedApp();
    app.backend.auth.reportEnabled = false;
    await app.signIn();
    app.workspace.preferences.change({ reminderMinute: 19 * 60 });
    app.workspace.preferences.change({ reminderMinute: 18 * 60 });
    await pass(100);
    const times = () => scheduled().map(({ trigger }) => new Date(trigger.timestamp));
    expect(times().slice(0, 3)).toEqual([7, 8, 11].map((day) => new Date(2027, 0, day, 18)));

    await app.addVideo(video);
    await app.pressSend();
    await app.reach('Attached');
    expect(times()[0]).toEqual(new Date(2027, 0, 8, 18));
  });

  test('that launches the app opens its day', async () => {
    const app = await signedInApp();
    app.workspace.preferences.change({ reminderMinute: 18 * 60 });
    await pass(100);
    killProcess();
    tapNotification(scheduled()[0].content);
    await app.launch();

    expect(app.workspace.dayToOpen.getState()).toBe(TODAY);
  });
});
