import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '../../src/ui/ErrorBoundary';

test('Retry shows the screen again after a render error', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let isFailing = true;
  function Content() {
    if (isFailing) throw new Error('Render failure');
    return <Text>Dashboard</Text>;
  }
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  isFailing = false;

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Dashboard')).toBeOnTheScreen();
});
