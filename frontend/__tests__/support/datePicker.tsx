import './nativeDateDialog';

import { render } from '@testing-library/react-native';

import { DatePicker } from '@/services/platform/DatePicker';

export function renderDatePicker() {
  const props = {
    value: new Date(2024, 0, 5),
    minimumDate: new Date(2000, 0, 1),
    maximumDate: new Date(2024, 0, 9),
    onSelect: jest.fn(),
    onClose: jest.fn(),
  };
  render(<DatePicker {...props} />);
  return props;
}
