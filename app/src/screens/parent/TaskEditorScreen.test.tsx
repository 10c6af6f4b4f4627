import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '@test/renderScreen';
import { IDS, renderWithData } from '@test/renderWithData';
import { TaskEditorScreen } from './TaskEditorScreen';

test('an edit sends only the changed field, with the value it had', async () => {
  const { queued } = await renderWithData(<></>, { offline: true });
  await renderScreen(TaskEditorScreen, { params: { taskId: IDS.makeBed } });

  await act(async () => fireEvent.changeText(screen.getByDisplayValue('Make bed'), 'Make the bed'));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));

  expect(queued().map(({ name, input }) => [name, input])).toEqual([
    [
      'updateTask',
      { id: IDS.makeBed, body: { title: 'Make the bed', was: { title: 'Make bed' } } },
    ],
  ]);
});
