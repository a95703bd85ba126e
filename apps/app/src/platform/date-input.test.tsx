import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DateInput } from './date-input';

const pickerProps = () => screen.UNSAFE_getByType(DateTimePicker).props;

// Android's dialog goes back to `value` whenever that or a handler changes.
test('an open calendar is left alone when the form is drawn again, and answers to the newest handler', () => {
  const [stale, newest] = [jest.fn(), jest.fn()];
  render(<DateInput label="Due" value={null} onChange={stale} />);
  fireEvent.press(screen.getByRole('button', { name: 'Due' }));
  const opened = pickerProps();

  screen.rerender(<DateInput label="Due" value={null} onChange={newest} />);
  for (const name of ['value', 'onValueChange', 'onDismiss']) expect(pickerProps()[name]).toBe(opened[name]);

  act(() => opened.onValueChange({}, new Date(2027, 7, 7, 12)));
  expect(newest.mock.calls).toEqual([['2027-08-07']]);
  expect(stale).not.toHaveBeenCalled();
});
