import { act, screen, waitFor } from '@testing-library/react-native';
import { hideAsync } from 'expo-splash-screen';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import {
  advanceTime,
  changeAppState,
  emitNetworkState,
  getStoredSession,
  launchApp,
  storeSession,
} from '../support/app';
import { getRequests, setResponse } from '../support/network';
import { getItemAsync } from '../support/secureStore';

jest.mock('expo-splash-screen');

const { WebSocketModule } = NativeModules;

function findSignInButton() {
  return screen.findByRole('button', { name: 'Continue with Google' });
}

function findFeedHeading() {
  return screen.findByRole('heading', { name: 'Feed' });
}

async function launchSignedInApp() {
  storeSession();
  launchApp();
  await screen.findByText('Follow people to see their logs');
}

function emitSocketEvent(name: string, event: object) {
  const id = WebSocketModule.connect.mock.lastCall[3];
  return act(async () => DeviceEventEmitter.emit(name, { id, ...event }));
}

beforeEach(() => setResponse('GET /feed', { body: { items: [], next_cursor: null } }));

describe('start-up', () => {
  it('opens the Feed with a stored session and empty databases, as after a reinstall', async () => {
    storeSession();

    launchApp();

    expect(await findFeedHeading()).toBeOnTheScreen();
    expect(hideAsync).toHaveBeenCalled();
  });

  it.each(['{"token":', '{"token":"old-format"}'])(
    'opens Sign-in when the stored session is %s',
    async (json) => {
      storeSession(json);

      launchApp();

      expect(await findSignInButton()).toBeOnTheScreen();
      expect(hideAsync).toHaveBeenCalled();
    },
  );

  it('keeps the stored session when the keychain cannot be read', async () => {
    storeSession();
    getItemAsync.mockRejectedValueOnce(new Error('The keychain is locked.'));

    launchApp();
    await findSignInButton();

    expect(getStoredSession()).not.toBeNull();
  });

  it('keeps the splash screen until the session has been read', async () => {
    getItemAsync.mockReturnValueOnce(new Promise(() => {}));

    launchApp();
    await advanceTime(1000);

    expect(hideAsync).not.toHaveBeenCalled();
  });

  it('hides the splash screen when an unknown link starts the app', async () => {
    storeSession();

    launchApp('/no/such/screen');

    expect(await screen.findByText('This link leads nowhere')).toBeOnTheScreen();
    expect(hideAsync).toHaveBeenCalled();
  });
});

describe('live connection', () => {
  beforeEach(launchSignedInApp);
  afterEach(() => changeAppState('active'));

  it('sends the token in a header and not in the URL', () => {
    expect(WebSocketModule.connect).toHaveBeenCalledWith(
      'wss://api.afterlisten.test/live',
      null,
      { headers: { Authorization: 'Bearer session-token' } },
      expect.any(Number),
    );
  });

  it('signs out when the server closes the socket with 4401', async () => {
    await emitSocketEvent('websocketClosed', { code: 4401 });

    expect(await findSignInButton()).toBeOnTheScreen();
    expect(getStoredSession()).toBeNull();
  });

  it('closes in the background', async () => {
    await changeAppState('background');

    expect(WebSocketModule.close).toHaveBeenCalledTimes(1);
  });

  it('stays open under a system overlay', async () => {
    await changeAppState('inactive');

    expect(WebSocketModule.close).not.toHaveBeenCalled();
  });

  it('reconnects and refetches the feed in the foreground', async () => {
    await changeAppState('background');
    const requestCount = getRequests('GET /feed').length;

    await changeAppState('active');
    await emitSocketEvent('websocketOpen', {});
    await emitSocketEvent('websocketMessage', { type: 'text', data: '{"type":"pong"}' });

    expect(WebSocketModule.connect).toHaveBeenCalledTimes(2);
    await waitFor(() => expect(getRequests('GET /feed').length).toBeGreaterThan(requestCount));
  });
});

describe('connectivity', () => {
  beforeEach(launchSignedInApp);

  it('reads the network state again in the foreground, where Android sends no event', async () => {
    await changeAppState('background');
    emitNetworkState({ isConnected: false });

    await changeAppState('active');

    expect(WebSocketModule.connect).toHaveBeenCalledTimes(2);
  });
});
