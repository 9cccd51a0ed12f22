import { fireEvent, screen } from '@testing-library/react-native';

import { renderDatePicker } from '../../support/datePicker';

it('shows an inline calendar that ends at maximumDate', () => {
  const { value, maximumDate } = renderDatePicker();

  expect(screen.root.props).toMatchObject({
    displayIOS: 'inline',
    date: value.getTime(),
    maximumDate: maximumDate.getTime(),
  });
});

it('reports the selected date and stays open', () => {
  const date = new Date(2024, 0, 2);
  const { onSelect, onClose } = renderDatePicker();

  fireEvent(screen.root, 'change', { nativeEvent: { timestamp: date.getTime() } });

  expect(onSelect).toHaveBeenCalledWith(date);
  expect(onClose).not.toHaveBeenCalled();
});
