import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { DOUBLE_TAP } from '@/constants/tokens';
import { UiProvider } from '@/providers/UiProvider';
import { confirm, dismissQuestion } from '@/stores/sheetStore';
import { Button, Sheet } from '.';

afterEach(() => jest.restoreAllMocks());

test('a second tap on one spot is dropped, unless the control repeats or a moment has passed', () => {
  const clock = jest.spyOn(performance, 'now').mockReturnValue(0);
  const pressed = [];
  render(
    ['First', 'Second', 'Step'].map((label) => (
      <Button
        key={label}
        label={label}
        repeats={label === 'Step'}
        onPress={() => pressed.push(label)}
      />
    )),
  );
  function tap(name, pageY, at) {
    clock.mockReturnValue(at);
    const event = { nativeEvent: { pageX: 100, pageY } };
    for (const step of ['pressIn', 'press'])
      fireEvent(screen.getByRole('button', { name }), step, event);
  }

  tap('First', 100, 0);
  tap('Second', 105, 250);
  expect(pressed).toEqual(['First']);
  tap('Second', 160, 300);
  tap('Second', 160, 300 + DOUBLE_TAP.ms);
  tap('Step', 300, 700);
  tap('Step', 300, 800);
  expect(pressed).toEqual(['First', 'Second', 'Second', 'Step', 'Step']);
});

test('iOS presents one modal, however many sheets and questions lie on each other', async () => {
  render(
    <UiProvider>
      <Sheet title="Quiet hours" onClose={() => {}}>
        <Sheet title="From" onClose={() => {}} />
      </Sheet>
    </UiProvider>,
  );
  await act(async () => void confirm({ title: 'Discard?', confirmLabel: 'Discard' }));

  expect(screen.getByText('Discard?', { includeHiddenElements: true })).toBeTruthy();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 3);
  await act(async () => dismissQuestion());
});
