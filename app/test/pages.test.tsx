import { MB } from '@shiftreel/core';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, StyleSheet, View } from 'react-native';

import { createTheme } from '../src/utils/theme/createTheme';
import { android } from './native/androidModule';
import { bringToFront, isAndroid, minimize } from './native/lifecycle';
import { redirectBrowser } from './native/links';
import { notifications, tapNotification } from './native/notifications';
import { library } from './native/pickers';
import { shareVideo } from './native/shareIntent';
import { killProcess } from './native/state';
import { launchedApp, SIGN_IN_LINK, signedInApp, TODAY } from './support/PhoneApp';
import { recording } from './support/recording';
import { chooseDate, see, showApp, tap, type } from './support/screens';
import { styleFaults } from './support/styleFaults';

const video = recording('ordinary', { size: 8 * MB });
const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

afterEach(() => expect(complaints.flatMap(({ mock }) => mock.calls.splice(0))).toEqual([]));

test('a whole day, from sign-in to a sent video and report', async () => {
  const app = await launchedApp();
  const authoredAt = new Date().toISOString();
  app.backend.platform.commits = [
    { sha: 'a1', repo: 'billing', message: 'PAY-214 Retry refunds', authoredAt },
  ];
  library.choice = video;
  await showApp(app);

  await see('No password needed');
  await tap('Continue with messenger');
  await act(async () => redirectBrowser(SIGN_IN_LINK));
  await see("No reports yet — pick today's video");

  await tap('Pick video');
  await see('Original size');
  await tap('Percent', 'radio');
  await type('Percent of the original', '25');
  await see('1.9 MB');
  await tap('Compress');
  await see(/^Compressing · \d+%$/);
  expect(screen.queryAllByText('Keep Shiftreel open while it compresses')).toHaveLength(isAndroid ? 0 : 1);

  await tap('Edit report');
  expect(screen.getByLabelText('Description')).toHaveProp('multiline', true);
  await tap('Project');
  await see('Choose a project');
  await tap('Payments, PAY');
  await type('Hours', '7:30');
  await tap('Ready');
  await see('Report · 7.5 h');
  await tap('Send');
  await see('Sent');

  expect(app.backend.platform.submissions).toMatchObject([
    { type: 'Video', date: TODAY },
    { type: 'Report', report: { lines: [{ projectId: 'PAY', hours: 7.5 }] } },
  ]);
});

test("acceptance check 6, share-in: a video shared to the closed app opens Compression setup with today's date", async () => {
  const app = await signedInApp();
  killProcess();
  shareVideo(video);
  app.start();
  await showApp(app);

  await see('Shared video');
  await tap('Continue');

  await see('Compress video');
  await see('Today, 7 January');
  await see('8 MB');
});

test('a share closes the sheet that would stay over its page', async () => {
  await showApp(await signedInApp());
  await tap('Profile');
  await act(async () => shareVideo(video));
  await see('Shared video');

  expect(screen.queryByText('Sign out', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('Pick video is busy while the gallery makes its copy', async () => {
  Object.assign(library, { choice: video, copyMs: 2000 });
  await showApp(await signedInApp());
  await tap('Pick video');

  expect(screen.getByRole('button', { name: 'Pick video' })).toBeBusy();
  await see('Original size');
});

test("Other date opens the day chosen in the system's calendar, which ends today", async () => {
  await showApp(await signedInApp());
  await tap('Other date');
  await see('Open day');

  expect(await chooseDate(new Date(2027, 0, 4, 23, 59))).toEqual(new Date(2027, 0, 7, 23, 59, 59, 999));
  await tap('Open day');
  await see('Already submitted');
  await see('Mon, 4 Jan');
});

test('the profile menu sets a reminder, whose tap opens Day, and has Wi-Fi only on Android', async () => {
  await showApp(await signedInApp());
  await tap('Profile');
  await tap('Working-day reminder', 'switch');
  await see('18:00');
  expect(screen.queryAllByText('Upload on Wi-Fi only')).toHaveLength(isAndroid ? 1 : 0);
  await tap('Close');

  const [reminder] = notifications.scheduled.values();
  await act(async () => tapNotification(reminder.content));
  await see('Already submitted');
});

test('a button shows that it is pressed', async () => {
  await showApp(await launchedApp());
  const button = screen.getByRole('button', { name: 'Continue with messenger' });
  const { backgroundColor } = StyleSheet.flatten(button.props.style);
  fireEvent(button, 'responderGrant', { persist() {}, nativeEvent: {} });

  expect(button).not.toHaveStyle({ backgroundColor });
  expect(styleFaults(screen.UNSAFE_root)).toEqual([]);
});

if (isAndroid) {
  test('the colours follow a new wallpaper', async () => {
    await showApp(await signedInApp());
    act(minimize);
    android.wallpaper = '#6750a4';
    await act(async () => bringToFront());

    const backgroundColor = createTheme('#6750a4', 'light').colours.primary;
    expect(screen.getByRole('button', { name: 'Pick video' })).toHaveStyle({ backgroundColor });
  });
} else {
  test('a denied library gets an explanation and a link to settings', async () => {
    library.accessGranted = false;
    await showApp(await signedInApp());
    await tap('Pick video');
    await see('No access to your videos');
    await tap('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
}

test('the style check knows what only a browser understands', () => {
  render(
    <View style={{ width: '2rem', color: 'var(--ink)', float: 'left', position: 'sticky', height: '50%' }} />,
  );

  expect(styleFaults(screen.UNSAFE_root)).toEqual([
    'width: 2rem',
    'color: var(--ink)',
    'float: left',
    'position: sticky',
  ]);
});
