import { Refusal, refused } from '@chores/core';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { z } from 'zod';
import { renderScreen } from '@test/renderScreen';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Screen } from '@/components/common';
import { useFormDirty, useLeaveGuard } from '@/hooks/useEditing';
import { useSchemaForm } from './Form';
import { readNumber } from './NumberField';
import { Picker } from './Picker';

const schema = z.object({
  title: z.string().trim().min(1, 'Enter a title.'),
  points: z.number().nullable(),
  time: z.string().nullable(),
});
const save = jest.fn();
beforeEach(() => save.mockReset());

function Editor() {
  const form = useSchemaForm({
    schema,
    defaultValues: { title: '', points: null, time: null },
    onSubmit: async (task) => {
      await save(task);
      leave();
    },
  });
  const leave = useLeaveGuard(useFormDirty(form));
  return (
    <Screen
      title="Editor"
      footer={
        <form.AppForm>
          <form.SubmitButton label="Save" />
        </form.AppForm>
      }
    >
      <form.AppField name="title">{(field) => <field.TextField label="Title" />}</form.AppField>
      <form.AppField name="points">{(field) => <field.NumberField label="Points" />}</form.AppField>
      <form.AppField name="time">{(field) => <field.TimeField label="Time" />}</form.AppField>
    </Screen>
  );
}

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

test('an error waits for Save, goes once it is fixed, and the saved form leaves unasked', async () => {
  await renderScreen(Editor);
  await type('Title', ' ');
  expect(screen.queryByText('Enter a title.')).toBeNull();
  await press('Save');
  expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
  await type('Title', ' Dishes ');
  expect(screen.queryByText('Enter a title.')).toBeNull();
  await type('Points', '٢٥');
  await press('Save');
  expect(save.mock.calls).toEqual([[{ title: 'Dishes', points: 25, time: null }]]);
  expect(screen.queryByText('Editor')).toBeNull();
});

test('a refusal shows under its field or in a toast, and the same values can be sent again', async () => {
  save.mockRejectedValueOnce(refused('taken', 'That title is taken.', 'title'));
  save.mockRejectedValueOnce(new Error('The server is busy.'));
  await renderScreen(Editor);
  await type('Title', 'Dishes');
  await press('Save');
  expect(screen.getByText('That title is taken.')).toBeOnTheScreen();
  await press('Save');
  expect(screen.queryByText('That title is taken.')).toBeNull();
  expect(screen.getByText('The server is busy.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Dishes')).toBeOnTheScreen();
});

test('going back asks before typed text is lost', async () => {
  await renderScreen(Editor);
  await type('Title', 'Dishes');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByDisplayValue('Dishes')).toBeOnTheScreen();
  await press('Back');
  await press('Discard');
  expect(screen.queryByText('Editor')).toBeNull();
});

test('a time from the phone’s picker is saved as a plain string', async () => {
  const picked = new Date(2027, 0, 6, 7, 5);
  await renderScreen(Editor);
  await type('Title', 'Dishes');
  await press('Time, Choose a time');
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByTestId('picker'), 'valueChange', {}, picked);
    await press('Done');
  } else {
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, picked));
  }
  await press('Save');
  expect(save).toHaveBeenCalledWith(expect.objectContaining({ time: '07:05' }));
});

test('the phone’s picker opens a time on a day with today’s offset', async () => {
  await renderScreen(() => (
    <Picker mode="time" label="Time" value="07:05" onChange={() => {}} onFocusChange={() => {}} />
  ));
  await press(/^Time, /);
  const { value } =
    Platform.OS === 'ios'
      ? screen.getByTestId('picker').props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  expect([value.getHours(), value.getMinutes()]).toEqual([7, 5]);
  expect(Math.abs(value - Date.now())).toBeLessThan(2 * 24 * 3_600_000);
});

test('a refusal goes when any value changes, except one that has a message of its own', async () => {
  const fields = { title: 'That title is taken.', points: 'That is too many.' };
  save.mockRejectedValueOnce(new Refusal(400, { code: 'invalid', message: 'No.', fields }));
  save.mockRejectedValueOnce(refused('taken', fields.title, 'title'));
  await renderScreen(Editor);
  await type('Title', 'Dishes');
  await press('Save');
  await type('Points', '5');
  expect(screen.queryByText(fields.points)).toBeNull();
  expect(screen.getByText(fields.title)).toBeOnTheScreen();
  await press('Save');
  expect(screen.getByText(fields.title)).toBeOnTheScreen();
  await type('Points', '6');
  expect(screen.queryByText(fields.title)).toBeNull();
});

test.each([
  [' ', null],
  ['1,000', 1000],
  ['10 000', 10000],
  ['１２', 12],
  ['−5', -5],
  ['1,5', 1.5],
  ['1e3', NaN],
])('"%s" is read as %s', (text, value) => {
  expect(readNumber(text)).toBe(value);
});
