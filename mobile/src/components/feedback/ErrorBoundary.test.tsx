import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '@dev/testing/renderComponent';

import { Text } from '../primitives/Text';
import { ErrorBoundary } from './ErrorBoundary';

afterEach(() => jest.restoreAllMocks());

test('Retry renders a subtree again after it threw', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const getContent = jest.fn<string, []>(() => {
    throw new Error('Render failed');
  });
  const Content = () => <Text>{getContent()}</Text>;
  renderComponent(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  getContent.mockReturnValue('Recovered');
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
