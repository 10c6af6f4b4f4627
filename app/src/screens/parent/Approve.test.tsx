import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '@test/renderScreen';
import { after, IDS, instanceOf, renderWithData } from '@test/renderWithData';
import Approve from './Approve';

async function openMiasBed() {
  const data = await renderWithData(<></>);
  const { id } = instanceOf(data.view(), IDS.makeBed, IDS.mia);
  await renderScreen(Approve, { params: { instanceId: id } });
  return { ...data, id };
}

test('approving names the attempt on screen and pays the child at once', async () => {
  const { id, queued, view } = await openMiasBed();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Approve' })));

  expect(await screen.findByText('Approved: 10 points for Mia')).toBeTruthy();
  expect(queued()).toMatchObject([
    { name: 'approveInstance', input: { id, body: { attempt: 1 } } },
  ]);
  expect(view().children.find((child) => child.id === IDS.mia).points).toBe(10);
});

test('work that another caregiver approved says who, and offers no decision', async () => {
  const { id, view, serverHas } = await openMiasBed();
  await serverHas(after(view(), 'approveInstance', { id, body: {} }, { by: IDS.alex }));

  expect(screen.getByText('Already approved by Alex')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});
