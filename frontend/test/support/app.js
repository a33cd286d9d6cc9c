import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { AppState } from 'react-native';
import { driversOf } from '../../../e2e/support/drivers';
import { serverUrl } from '../../services/serverUrl';
import { forgetSession } from '../../services/session';
import { resetSystem, system } from './system';

export const { driver } = driversOf(serverUrl);
export const newPlate = () => `T${randomUUID().slice(0, 7).toUpperCase()}X`;

const appStateListeners = new Set();
AppState.addEventListener = (_event, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

export const setAppState = (state) =>
  act(async () => {
    AppState.currentState = state;
    appStateListeners.forEach((listener) => listener(state));
  });

beforeEach(() => {
  AppState.currentState = 'active';
  // The real server answers when it will, which React would report as updates outside `act`.
  const { error } = console;
  jest.spyOn(console, 'error').mockImplementation((...args) => {
    if (!/not wrapped in act|not configured to support act/.test(args[0])) error(...args);
  });
});

afterEach(async () => {
  console.error.mockRestore();
  await forgetSession();
  await AsyncStorage.clear();
  resetSystem();
});

/** Leaves `account`'s session in the keychain, as an earlier sign-in would have. */
export function signedInAs({ id, token, refreshToken, country }) {
  system.keychain.set('session', JSON.stringify({ accountId: id, token, refreshToken, country }));
}

/** Starts the whole app, against the real server. */
export function launch(route = '/') {
  render(<ExpoRoot context={getMockContext('./app')} location={route} />);
}

export const see = (words) => screen.findAllByText(words);
export const type = async (label, words) =>
  fireEvent.changeText(await screen.findByLabelText(label), words);

export async function tap(name, role = 'button') {
  const targets = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(targets.at(-1));
}
