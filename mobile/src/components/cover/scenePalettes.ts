/** The colours of one landscape. They belong to the drawing, so they are the same in both themes. */
export interface ScenePalette {
  skyTop: string;
  skyMiddle: string;
  horizon: string;
  sun: string;
  farRidge: string;
  ridge: string;
  hills: string;
  trees: string;
  grass: string;
  fairway: string;
  hasStars: boolean;
}

export const SCENE_PALETTES = {
  golden: {
    skyTop: '#0f2c2c',
    skyMiddle: '#6b6a3a',
    horizon: '#e0a640',
    sun: '#fbe7ac',
    farRidge: '#8f7c3c',
    ridge: '#4d5632',
    hills: '#213a31',
    trees: '#12261f',
    grass: '#27543a',
    fairway: '#4a8350',
    hasStars: false,
  },
  night: {
    skyTop: '#0a1630',
    skyMiddle: '#27456b',
    horizon: '#7fa3b8',
    sun: '#f3ecd0',
    farRidge: '#52748f',
    ridge: '#2f4a68',
    hills: '#182c47',
    trees: '#0d1c2e',
    grass: '#1c4745',
    fairway: '#367261',
    hasStars: true,
  },
  dusk: {
    skyTop: '#2c1c38',
    skyMiddle: '#8a4449',
    horizon: '#ee9552',
    sun: '#fde3ae',
    farRidge: '#a3594d',
    ridge: '#5d3646',
    hills: '#33233d',
    trees: '#1c1628',
    grass: '#34492f',
    fairway: '#5f7743',
    hasStars: false,
  },
  morning: {
    skyTop: '#14424f',
    skyMiddle: '#4f9390',
    horizon: '#e6dcae',
    sun: '#fffae0',
    farRidge: '#83ab9b',
    ridge: '#42756e',
    hills: '#235049',
    trees: '#12332d',
    grass: '#2b6540',
    fairway: '#5a9c5b',
    hasStars: false,
  },
  twilight: {
    skyTop: '#161638',
    skyMiddle: '#54427a',
    horizon: '#e09a92',
    sun: '#fdebd2',
    farRidge: '#8d6688',
    ridge: '#4b3f6b',
    hills: '#28284b',
    trees: '#15172f',
    grass: '#234640',
    fairway: '#437259',
    hasStars: true,
  },
  amber: {
    skyTop: '#3a2118',
    skyMiddle: '#a2592a',
    horizon: '#f3bd62',
    sun: '#fff1c6',
    farRidge: '#bb7a3e',
    ridge: '#7b4a2b',
    hills: '#46331f',
    trees: '#242012',
    grass: '#414f27',
    fairway: '#77853e',
    hasStars: false,
  },
} satisfies Record<string, ScenePalette>;

export type SceneName = keyof typeof SCENE_PALETTES;

export const COURSE_COLORS = {
  shadow: '#050b08',
  sand: '#dcc78e',
  flag: '#f2c94c',
  pole: '#f4f1e4',
};
