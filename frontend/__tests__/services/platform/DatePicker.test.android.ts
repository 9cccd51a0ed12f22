import { screen, waitFor } from '@testing-library/react-native';

import { renderDatePicker } from '../../support/datePicker';
import { nativeDialog } from '../../support/nativeDateDialog';

it('opens one dialog that ends at maximumDate', () => {
  const { value, maximumDate } = renderDatePicker();

  expect(nativeDialog.open.mock.calls).toMatchObject([
    [{ value: value.getTime(), maximumDate: maximumDate.getTime() }],
  ]);
});

it('reports the confirmed date and closes', async () => {
  const date = new Date(2024, 0, 2);
  nativeDialog.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp: date.getTime() });

  const { onSelect, onClose } = renderDatePicker();

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(onSelect).toHaveBeenCalledWith(date);
});

it.each([
  ['is cancelled', () => Promise.resolve({ action: 'dismissedAction' })],
  ['cannot open', () => Promise.reject(new Error('No activity.'))],
])('closes without a date when the dialog %s', async (_, openDialog) => {
  nativeDialog.open.mockImplementationOnce(openDialog);

  const { onSelect, onClose } = renderDatePicker();

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(onSelect).not.toHaveBeenCalled();
});

it('dismisses the dialog when its screen closes', () => {
  renderDatePicker();

  screen.unmount();

  expect(nativeDialog.dismiss).toHaveBeenCalled();
});
