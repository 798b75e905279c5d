import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderComponent } from '@dev/testing/renderComponent';

import { Badge } from './Badge';
import { ListRow } from './ListRow';

test.each([
  ['beside', 1, false],
  ['under', 2, true],
])('the badge is %s the title at a font scale of %d', (_position, fontScale, expected) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  renderComponent(<ListRow title="Sana Malik" trailing={<Badge label="Registered" />} />);

  const textColumn = screen.UNSAFE_getAllByProps({ className: 'flex-1' }).at(-1);

  expect(textColumn && within(textColumn).queryByText('Registered') !== null).toBe(expected);
});
