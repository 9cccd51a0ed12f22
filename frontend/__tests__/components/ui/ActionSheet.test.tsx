import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { BanIcon } from '@/theme/icons';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const onBlock = jest.fn();
const onClose = jest.fn();

/** React Native reports the end of the closing animation only on iOS. */
function finishClosing() {
  if (Platform.OS === 'ios') fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
}

beforeEach(() => {
  const actions = [{ icon: BanIcon, title: 'Block maya', onPress: onBlock }];
  render(<ActionSheet visible title="Maya" actions={actions} onClose={onClose} />);
});

it('closes and runs the selected action once', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Block maya' }));
  finishClosing();

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onBlock).toHaveBeenCalledTimes(1);
});

it('delays the action only on iOS, which cannot present over a closing modal', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Block maya' }));

  expect(onBlock).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
});

it('runs no action after Cancel', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  finishClosing();

  expect(onBlock).not.toHaveBeenCalled();
});

it.each([
  ['Android’s back button', 'requestClose'],
  ['VoiceOver’s escape gesture', 'accessibilityEscape'],
])('closes on %s', (_, eventName) => {
  fireEvent(screen.getByRole('heading', { name: 'Maya' }), eventName);

  expect(onClose).toHaveBeenCalledTimes(1);
});
