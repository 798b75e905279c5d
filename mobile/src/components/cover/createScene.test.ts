import { createScene } from './createScene';
import { SCENE_PALETTES } from './scenePalettes';

test('equal seeds give equal scenes', () => {
  expect(createScene('tour-1')).toEqual(createScene('tour-1'));
});

test('fifty seeds use every palette', () => {
  const palettes = Array.from({ length: 50 }, (_, index) => createScene(`tour-${index}`).palette);

  expect(new Set(palettes)).toEqual(new Set(Object.values(SCENE_PALETTES)));
});
