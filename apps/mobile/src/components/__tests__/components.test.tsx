import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { AppShell } from '../AppShell.tsx';
import { Button } from '../Button.tsx';
import { ChoiceSheet, ConfirmSheet } from '../Sheet.tsx';
import { Text } from '../Text.tsx';
import { TextField } from '../TextField.tsx';
import { useToast } from '../Toast.tsx';
import { WhenField } from '../WhenField.tsx';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props: object) => <View testID="calendar" {...props} />,
    DateTimePickerAndroid: { open: jest.fn() },
  };
});

const describeFailure = (error: unknown) => (error as Error).message;

const show = (content: ReactElement) =>
  render(
    <AppShell mode="light" describeFailure={describeFailure}>
      {content}
    </AppShell>,
  );

const press = (name: string | RegExp, role: 'button' | 'radio' = 'button') =>
  fireEvent.press(screen.getByRole(role, { name }));

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('a button', () => {
  test('ignores taps while its work runs, and takes them again afterwards', async () => {
    const work = Promise.withResolvers<void>();
    const save = jest.fn(() => work.promise);
    await show(<Button label="Save" onPress={save} />);
    for (let taps = 0; taps < 3; taps += 1) await press('Save');
    expect(save).toHaveBeenCalledTimes(1);

    await act(async () => work.resolve());
    await press('Save');
    expect(save).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['later', () => Promise.reject(new Error('The disk is full.'))],
    [
      'at once',
      () => {
        throw new Error('The disk is full.');
      },
    ],
  ])('shows a failure that comes %s, until it is dismissed', async (_when, save) => {
    await show(<Button label="Save" onPress={save} />);
    await press('Save');
    expect(await screen.findByText('The disk is full.')).toBeVisible();
    await press('Dismiss');
    expect(screen.queryByText('The disk is full.')).toBeNull();
  });

  test('says why it is disabled', async () => {
    const submit = jest.fn();
    await show(<Button label="Submit" onPress={submit} disabledBecause="You are offline." />);
    await press('Submit');
    expect(submit).not.toHaveBeenCalled();
    expect(screen.getByText('You are offline.')).toBeVisible();
  });
});

test('a toast runs its action, or leaves by itself', async () => {
  jest.useFakeTimers();
  const undo = jest.fn();
  function Answer() {
    const toast = useToast();
    const action = { label: 'Undo', onPress: undo };
    return <Button label="Answer" onPress={() => toast({ message: 'Answered', action })} />;
  }
  await show(<Answer />);
  await press('Answer');
  await press('Undo');
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Answered')).toBeNull();

  await press('Answer');
  expect(screen.getByText('Answered')).toBeVisible();
  await act(() => jest.advanceTimersByTime(5000));
  expect(screen.queryByText('Answered')).toBeNull();
});

test('a text field counts characters near its limit, and keeps text past it', async () => {
  function Title() {
    const [title, setTitle] = useState('');
    return <TextField label="Title" limit={10} value={title} onChangeText={setTitle} />;
  }
  await show(<Title />);
  await fireEvent.changeText(screen.getByLabelText('Title'), '🔧'.repeat(7));
  expect(screen.queryByText(/\/ 10/)).toBeNull();
  await fireEvent.changeText(screen.getByLabelText('Title'), 'twelve chars');
  expect(screen.getByText('12 / 10')).toBeVisible();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('twelve chars');
});

test('a choice sheet marks the current choice, and closes on another', async () => {
  const [onChoose, onClose] = [jest.fn(), jest.fn()];
  const choices = ['Light', 'Dark'].map((label) => ({ label, value: label }));
  await show(
    <ChoiceSheet visible title="Theme" value="Light" {...{ choices, onChoose, onClose }} />,
  );
  expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
  await press('Dark', 'radio');
  expect(onChoose).toHaveBeenCalledWith('Dark');
  expect(onClose).toHaveBeenCalled();
});

test('a confirmation that fails closes its sheet and says why', async () => {
  function Question() {
    const [visible, setVisible] = useState(true);
    return (
      <ConfirmSheet
        visible={visible}
        title="Delete the draft?"
        confirmLabel="Delete"
        onConfirm={() => Promise.reject(new Error('It has been submitted.'))}
        onClose={() => setVisible(false)}
      />
    );
  }
  await show(<Question />);
  await press('Delete');
  expect(await screen.findByText('It has been submitted.')).toBeVisible();
  expect(screen.queryByText('Delete the draft?')).toBeNull();
});

test('a screen that fails to draw gives way to one that recovers', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  let broken = true;
  function Screen() {
    if (broken) throw new Error('A fault');
    return <Text>Audits</Text>;
  }
  await show(<Screen />);
  expect(screen.getByText('Your work is safe')).toBeVisible();
  expect(logged).toHaveBeenCalled();
  broken = false;
  await press('Back to the app');
  expect(screen.getByText('Audits')).toBeVisible();
});

describe('a date field', () => {
  test('on iOS, gives the calendar day that was picked, once it is confirmed', async () => {
    const onChange = jest.fn();
    await show(<WhenField kind="day" label="Due" value="2027-01-06" onChange={onChange} />);
    await press(/^Due/);
    await fireEvent(
      screen.getByTestId('calendar'),
      'valueChange',
      {},
      new Date(2027, 1, 3, 23, 45),
    );
    expect(onChange).not.toHaveBeenCalled();
    await press('Done');
    expect(onChange).toHaveBeenCalledWith('2027-02-03');
  });

  test('on Android, asks for the day and then for the time on that day', async () => {
    const onChange = jest.fn();
    await show(<WhenField kind="time" label="When" value={null} onChange={onChange} />);
    jest.replaceProperty(Platform, 'OS', 'android');
    await press(/^When/);
    const dialog = () => (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0];
    const [day, time] = [new Date(2027, 1, 3), new Date(2027, 1, 3, 14, 5)];
    dialog().onValueChange({}, day);
    expect(dialog()).toMatchObject({ mode: 'time', value: day });
    dialog().onValueChange({}, time);
    expect(onChange.mock.calls).toEqual([[time.toISOString()]]);
  });
});
