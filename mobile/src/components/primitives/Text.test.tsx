import { screen } from '@testing-library/react-native';

import { renderComponent } from '@dev/testing/renderComponent';

import { Text } from './Text';

test('Latin text has the line height of its variant', () => {
  renderComponent(<Text>Ayesha Khan</Text>);

  expect(screen.getByText('Ayesha Khan').props.className).toContain('leading-body');
});

test('text that contains Urdu has no fixed line height', () => {
  const name = 'عائشہ خان';
  renderComponent(<Text>Driver: {name}</Text>);

  expect(screen.getByText(`Driver: ${name}`).props.className).not.toContain('leading-');
});
