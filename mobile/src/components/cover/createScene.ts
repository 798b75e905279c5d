import { hashText } from '@/lib/formatting';

import { SCENE_PALETTES, type SceneName } from './scenePalettes';

export const SCENE_WIDTH = 400;
export const SCENE_HEIGHT = 220;

const SCENE_NAMES = Object.keys(SCENE_PALETTES) as SceneName[];

/** Returns an integer from `min` to `max`, inclusive. */
type GetRandomInteger = (min: number, max: number) => number;

/** A linear congruential generator, so that one `seed` always gives the same drawing. */
function createRandomSource(seed: string): GetRandomInteger {
  let state = hashText(seed);
  return (min, max) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + Math.floor((state / 2 ** 32) * (max - min + 1));
  };
}

/** Returns SVG paths for a mountain range: its outline, and the shaded face of each peak. */
function createRidge(getRandom: GetRandomInteger, highestPeakY: number, valleyY: number) {
  let x = getRandom(-70, -20);
  let outline = `M${x} ${SCENE_HEIGHT}V${valleyY}`;
  let shade = '';

  while (x < SCENE_WIDTH) {
    const peakY = getRandom(highestPeakY, valleyY - 20);
    const peakHeight = valleyY - peakY;
    const peakX = x + peakHeight + getRandom(8, 26);
    const endX = peakX + peakHeight + getRandom(0, 18);
    const shoulderY = peakY + peakHeight / 2;
    const shoulderX = (x + peakX) / 2;
    const descent = `L${(peakX + endX) / 2 - 3} ${shoulderY + getRandom(0, 5)}l7 -1L${endX} ${valleyY - getRandom(0, 6)}`;

    outline += `L${shoulderX - 4} ${shoulderY}l7 ${getRandom(0, 3)}L${peakX} ${peakY}${descent}`;
    shade += `M${peakX} ${peakY}${descent}L${peakX + 24} ${valleyY + 30}L${peakX - 5} ${shoulderY + 10}l8 -12Z`;
    x = endX;
  }
  return { outline: `${outline}V${SCENE_HEIGHT}Z`, shade };
}

function createHills(getRandom: GetRandomInteger, y: number): string {
  const swell = getRandom(8, 16);
  const middleX = getRandom(160, 240);
  return `M0 ${y}C60 ${y - swell} ${middleX - 70} ${y + swell} ${middleX} ${y}S350 ${y - swell} ${SCENE_WIDTH} ${y}V${SCENE_HEIGHT}H0Z`;
}

/** Returns one path for a row of three-tiered pines that starts at `startX`. */
function createPines(getRandom: GetRandomInteger, startX: number, count: number): string {
  return Array.from({ length: count }, (_, index) => {
    const x = startX + index * 11 + getRandom(-3, 3);
    const baseY = getRandom(171, 177);
    const tierHeight = getRandom(6, 11);
    const tiers = [0, 1, 2].map((tier) => {
      const halfWidth = tierHeight * (0.85 - tier * 0.2);
      return `M${x - halfWidth} ${baseY - tier * tierHeight * 0.85}h${halfWidth * 2}l${-halfWidth} ${-tierHeight * 1.6}Z`;
    });
    return tiers.join('');
  }).join('');
}

/** Derives the palette and shapes of a landscape from `seed`. */
export function createScene(seed: string, sceneName?: SceneName) {
  const getRandom = createRandomSource(seed);
  const seededName = SCENE_NAMES[getRandom(0, SCENE_NAMES.length - 1)] ?? 'golden';

  return {
    palette: SCENE_PALETTES[sceneName ?? seededName],
    isMirrored: getRandom(0, 1) === 1,
    // The top left stays clear for a card's badge.
    sun: { x: getRandom(240, 310), y: getRandom(88, 96), radius: getRandom(17, 23) },
    stars: Array.from({ length: 22 }, () => ({
      x: getRandom(0, SCENE_WIDTH),
      y: getRandom(6, 92),
      radius: getRandom(4, 9) / 10,
    })),
    birdsX: getRandom(150, 190),
    farRidge: createRidge(getRandom, 84, 128),
    ridge: createRidge(getRandom, 100, 146),
    hills: createHills(getRandom, 152),
    grass: createHills(getRandom, 170),
    pines:
      createPines(getRandom, getRandom(0, 24), getRandom(5, 8)) +
      createPines(getRandom, getRandom(345, 365), 5),
    greenX: getRandom(255, 295),
  };
}

export type Scene = ReturnType<typeof createScene>;
