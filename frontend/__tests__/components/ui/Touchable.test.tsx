import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';

const onSave = jest.fn();
const onSearch = jest.fn();
let timestamp = 0;

function tapButton(name: string, { delayMs = 100, pageY = 800 } = {}) {
  timestamp += delayMs;
  const button = screen.getByRole('button', { name });
  const event = { nativeEvent: { pageX: 200, pageY, timestamp } };
  fireEvent(button, 'pressIn', event);
  fireEvent.press(button, event);
}

function Buttons({ saveLabel = 'Save' }) {
  return (
    <>
      <Touchable label={saveLabel} onPress={onSave} />
      <Touchable label="Search" onPress={onSearch} />
    </>
  );
}

beforeEach(() => {
  render(<Buttons />);
  tapButton('Save', { delayMs: 5000 });
});

it('ignores the second tap of a double tap on another control', () => {
  tapButton('Search', { pageY: 805 });

  expect(onSearch).not.toHaveBeenCalled();
});

it('accepts a double tap on one control whose label changes', () => {
  screen.rerender(<Buttons saveLabel="Saved" />);

  tapButton('Saved');

  expect(onSave).toHaveBeenCalledTimes(2);
});

it('accepts a double tap on two controls with one label', () => {
  render(<Buttons />);

  tapButton('Save');

  expect(onSave).toHaveBeenCalledTimes(2);
});

it('accepts a later tap at the same position', () => {
  tapButton('Search', { delayMs: 400 });

  expect(onSearch).toHaveBeenCalledTimes(1);
});

it('accepts an immediate tap at another position', () => {
  tapButton('Search', { pageY: 820 });

  expect(onSearch).toHaveBeenCalledTimes(1);
});

it('accepts a screen reader’s press after an ignored tap', () => {
  tapButton('Search');

  fireEvent.press(screen.getByRole('button', { name: 'Search' }), { nativeEvent: {} });

  expect(onSearch).toHaveBeenCalledTimes(1);
});

it('gives a tab a role that the platform’s screen reader announces', () => {
  render(<Touchable role="tab" label="Feed" onPress={jest.fn()} />);

  expect(screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab')).toBeOnTheScreen();
});
