import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync, selectionAsync } from 'expo-haptics';
import { DeviceEventEmitter, Platform } from 'react-native';

import type { EpisodeDetail } from '@/services/api/generated';
import { showToast } from '@/services/platform/toasts';

import { pressAlertButton, showAlert } from '../support/alerts';
import { advanceTime, changeAppState, launchApp, storeSession } from '../support/app';
import { getRequests, setResponse } from '../support/network';

jest.mock('expo-haptics');

const EPISODE: EpisodeDetail = {
  id: 1,
  title: 'The whale fall',
  description: null,
  duration_sec: 2880,
  image_url: null,
  published_at: '2024-01-05T05:00:00Z',
  podcast_id: 2,
  podcast_title: 'Deep Water',
  podcast_image_url: null,
  podcast_itunes_id: null,
  viewer_log: null,
  is_in_listen_later: false,
  is_refreshing: false,
  catalog_unavailable: false,
};

function queryEditorHeading() {
  return screen.queryByRole('heading', { name: 'Log episode' });
}

function getReviewInput() {
  return screen.getByPlaceholderText('What did you think?');
}

function getRating() {
  return screen.getByLabelText('Rating');
}

function adjustRating(actionName: 'increment' | 'decrement') {
  fireEvent(getRating(), 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Presses Android's back button, or swipes the iOS sheet down. */
function dismissEditor() {
  return act(async () => {
    if (Platform.OS === 'android') {
      DeviceEventEmitter.emit('hardwareBackPress');
      return;
    }
    const sheet = screen.UNSAFE_getByProps({ stackPresentation: 'modal' });
    const eventName = sheet.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
    fireEvent(sheet, eventName, { nativeEvent: { dismissCount: 1 } });
  });
}

async function saveLog() {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() => expect(getRequests('PUT /logs/1')).toHaveLength(1));
}

beforeEach(async () => {
  storeSession();
  setResponse('GET /catalog/episodes/1', { body: EPISODE });
  launchApp('/log/1');
  await screen.findByRole('button', { name: 'Save' });
});

describe('the system back gesture', () => {
  it('closes an unchanged editor without asking', async () => {
    await dismissEditor();

    expect(showAlert).not.toHaveBeenCalled();
    expect(queryEditorHeading()).not.toBeOnTheScreen();
  });

  it('keeps unsaved text after Keep editing', async () => {
    fireEvent.changeText(getReviewInput(), 'Unsaved');

    await dismissEditor();
    await act(async () => pressAlertButton('Keep editing'));

    expect(getReviewInput()).toHaveDisplayValue('Unsaved');
  });

  it('closes the editor after Discard', async () => {
    fireEvent.changeText(getReviewInput(), 'Unsaved');

    await dismissEditor();
    await act(async () => pressAlertButton('Discard'));

    expect(queryEditorHeading()).not.toBeOnTheScreen();
  });

  it('keeps a toast that appeared over the editor', async () => {
    act(() => showToast('error', 'Couldn’t follow maya'));

    await dismissEditor();

    expect(screen.getByText('Couldn’t follow maya')).toBeOnTheScreen();
  });
});

describe('the rating', () => {
  it('is adjustable by screen reader', async () => {
    adjustRating('increment');
    adjustRating('decrement');

    await waitFor(() => expect(getRating()).toHaveAccessibilityValue({ text: '6.5' }));
  });

  it('gives one haptic per step', async () => {
    adjustRating('increment');
    adjustRating('increment');

    await waitFor(() => expect(selectionAsync).toHaveBeenCalledTimes(2));
  });

  it('is saved without the rounding error of the native slider', async () => {
    fireEvent(screen.UNSAFE_getByProps({ tapToSeek: true }), 'valueChange', 8.4999998);

    await saveLog();

    expect(getRequests('PUT /logs/1')).toMatchObject([{ body: { rating: 8.5 } }]);
  });
});

it('gives a success haptic on Save', async () => {
  await saveLog();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

it('sends a pending log as soon as the app returns to the foreground', async () => {
  await saveLog();
  await changeAppState('background');
  await advanceTime(100);

  await changeAppState('active');
  await advanceTime(100);

  expect(getRequests('PUT /logs/1')).toHaveLength(2);
});
