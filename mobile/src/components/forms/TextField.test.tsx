import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '@dev/testing/renderComponent';

import { TextField } from './TextField';

test('counts code points instead of UTF-16 units', () => {
  renderComponent(<TextField label="Instructions" value="🏌🏌" characterLimit={300} />);

  expect(screen.getByText('2/300')).toBeOnTheScreen();
});

test('names the limit when the text exceeds it', () => {
  renderComponent(<TextField label="Instructions" value="abcd" characterLimit={3} />);

  expect(screen.getByRole('alert')).toHaveTextContent('The limit is 3 characters');
});

test('announces its error to the screen reader', () => {
  renderComponent(<TextField label="Name" value="" error="Enter your name" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter your name');
});
