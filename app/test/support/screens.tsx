import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { pass, passUntil } from '../native/clock';
import { isAndroid } from '../native/lifecycle';
import { dateDialog } from '../native/pickers';
import type { PhoneApp } from './PhoneApp';
import { styleFaults } from './styleFaults';

type Name = string | RegExp;

const settle = () => act(() => pass(500));

export async function showApp(app: PhoneApp) {
  render(<App services={app.services} />);
  await settle();
}

/** Waits for the text, and checks the styles of all that is then on the screen. */
export async function see(text: Name) {
  await passUntil(() => screen.queryAllByText(text).length > 0, settle).catch(() => screen.getByText(text));
  expect(styleFaults(screen.UNSAFE_root)).toEqual([]);
}

export async function tap(name: Name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

/** Chooses in the system's calendar, and gives the last moment that it offered. */
export async function chooseDate(date: Date) {
  if (isAndroid) {
    await tap('Date');
    await act(async () => dateDialog.choose(date));
    return new Date(dateDialog.maximumDate);
  }
  const calendar = screen.getByLabelText('Date');
  fireEvent(calendar, 'change', { nativeEvent: { timestamp: date.getTime() } });
  return new Date(calendar.props.maximumDate);
}
