import { useNavigation } from '@react-navigation/native';
import { Linking } from 'react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Screen, Text } from '@/components/common';
import { UiProvider } from '@/providers/UiProvider';
import { useParams } from '@/stores/navigation';
import { confirm } from '@/stores/sheetStore';
import { AppNavigator } from './AppNavigator';

function Detail() {
  const navigation = useNavigation();
  const { id } = useParams();
  if (id === 'broken') throw new Error('Broken on purpose');
  return (
    <Screen title={`Detail ${id}`}>
      <Button label="Show on map" onPress={() => navigation.navigate('Map')} />
    </Screen>
  );
}

const Page = ({ route }) => <Text>{route.name} page</Text>;

const page = (name, extra) => ({
  name,
  path: name.toLowerCase(),
  title: name,
  component: Page,
  ...extra,
});

const routes = [
  page('Welcome', { stages: ['signedOut'] }),
  page('Detail', { path: 'details/:id', component: Detail }),
  page('Map', { tab: { icon: 'map', order: 2 } }),
  page('Home', { tab: { icon: 'home', order: 1, useBadge: () => 2 } }),
];

const app = (stage) => (
  <UiProvider>
    <AppNavigator routes={routes} mainStage="family" stage={stage} />
  </UiProvider>
);

async function open(stage, path) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`choretracker://${path}`);
  render(app(stage));
  await act(async () => {});
}

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('a link opens its screen with the tabs beneath it', async () => {
  await open('family', 'details/7');
  expect(screen.getByText('Detail 7')).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByRole('tab', { name: 'Home, 2 waiting' })).toBeSelected();
});

test('a stack screen reaches a tab by its name', async () => {
  await open('family', 'details/7');
  await press('Show on map');
  expect(screen.getByText('Map page')).toBeOnTheScreen();
  expect(screen.queryByText('Detail 7')).toBeNull();
});

test('a link shows nothing of the family before sign-in, and each stage starts afresh', async () => {
  await open('signedOut', 'details/7');
  expect(screen.getByText('Welcome page')).toBeOnTheScreen();
  await act(async () => screen.rerender(app('family')));
  expect(screen.getByText('Home page')).toBeOnTheScreen();
  await act(async () => screen.rerender(app('signedOut')));
  expect(screen.getByText('Welcome page')).toBeOnTheScreen();
});

test('a screen that crashes still has a way back', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await open('family', 'details/broken');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByText('Home page')).toBeOnTheScreen();
  logged.mockRestore();
});

test('a question asked twice by a double tap is confirmed once', async () => {
  await open('family', 'home');
  const ask = () => confirm({ title: 'Delete this task?', confirmLabel: 'Delete' });
  const answers = [];
  await act(async () => void answers.push(ask(), ask()));
  await press('Delete');
  expect(await Promise.all(answers)).toEqual([false, true]);
});
