import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { createScene, SCENE_HEIGHT, SCENE_WIDTH, type Scene } from './createScene';
import { COURSE_COLORS, type SceneName } from './scenePalettes';

interface LayerProps {
  scene: Scene;
  /** Prefixes gradient ids, which must be unique among the covers on a screen. */
  id: string;
}

function Gradients({ scene: { palette }, id }: LayerProps) {
  return (
    <Defs>
      <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
        <Stop offset={0} stopColor={palette.skyTop} />
        <Stop offset={0.33} stopColor={palette.skyMiddle} />
        <Stop offset={0.58} stopColor={palette.horizon} />
      </LinearGradient>
      <RadialGradient id={`${id}glow`}>
        <Stop offset={0.15} stopColor={palette.sun} stopOpacity={0.5} />
        <Stop offset={1} stopColor={palette.sun} stopOpacity={0} />
      </RadialGradient>
      <LinearGradient id={`${id}mist`} x1="0" y1="0" x2="0" y2="1">
        <Stop offset={0} stopColor={palette.horizon} stopOpacity={0} />
        <Stop offset={1} stopColor={palette.horizon} stopOpacity={0.3} />
      </LinearGradient>
      <LinearGradient id={`${id}shadow`} x1="0" y1="0" x2="0" y2="1">
        <Stop offset={0} stopColor={COURSE_COLORS.shadow} stopOpacity={0} />
        <Stop offset={1} stopColor={COURSE_COLORS.shadow} stopOpacity={0.6} />
      </LinearGradient>
    </Defs>
  );
}

function Sky({ scene: { palette, sun, stars, birdsX }, id }: LayerProps) {
  return (
    <>
      <Rect width={SCENE_WIDTH} height={SCENE_HEIGHT} fill={`url(#${id}sky)`} />
      {palette.hasStars ? (
        stars.map(({ x, y, radius }, index) => (
          <Circle key={index} cx={x} cy={y} r={radius} fill={palette.sun} opacity={radius} />
        ))
      ) : (
        <Path
          d={`M${birdsX} 76q3 -3 5 1q2 -4 5 -1m7 -7q2.4 -2.4 4 .8q1.6 -3.2 4 -.8m2 9q2 -2 3 .6q1 -2.6 3 -.6`}
          fill="none"
          stroke={palette.trees}
          strokeWidth={0.9}
          strokeLinecap="round"
          opacity={0.7}
        />
      )}
      <Circle cx={sun.x} cy={sun.y} r={sun.radius * 3.6} fill={`url(#${id}glow)`} />
      <Circle cx={sun.x} cy={sun.y} r={sun.radius} fill={palette.sun} />
    </>
  );
}

function Mountains({ scene: { palette, farRidge, ridge, hills }, id }: LayerProps) {
  return (
    <>
      <Path d={farRidge.outline} fill={palette.farRidge} />
      <Path d={farRidge.shade} fill={palette.ridge} opacity={0.3} />
      <Path d={ridge.outline} fill={palette.ridge} />
      <Path d={ridge.shade} fill={palette.hills} opacity={0.4} />
      <Rect y={118} width={SCENE_WIDTH} height={48} fill={`url(#${id}mist)`} />
      <Path d={hills} fill={palette.hills} />
    </>
  );
}

function Course({ scene: { palette, grass, pines, greenX }, id }: LayerProps) {
  return (
    <>
      <Path d={grass} fill={palette.grass} />
      <Path d={pines} fill={palette.trees} />
      <G transform={`translate(${greenX} 186)`}>
        <Path
          d="M-230 34C-190 14-130 16-88 4S-30-11 10-10 72-2 58 7 0 15-30 21-62 30-66 34Z"
          fill={palette.fairway}
          opacity={0.6}
        />
        <Ellipse rx={42} ry={7.5} fill={palette.fairway} />
        <Ellipse rx={42} ry={7.5} fill={palette.sun} opacity={0.14} />
        <Path
          d="M-152 4c4-6 22-8 34-7s22-2 24 1-10 5-20 6-14 5-26 5-14-2-12-5Z"
          fill={COURSE_COLORS.sand}
          opacity={0.8}
        />
        <Ellipse cx={6} rx={3.2} ry={1.1} fill={COURSE_COLORS.shadow} />
        <Rect x={5.3} y={-44} width={1.4} height={44} rx={0.7} fill={COURSE_COLORS.pole} />
        <Path d="M6.7-44c7 0 11 5 20 5.5-7 4-13 3.5-20 7Z" fill={COURSE_COLORS.flag} />
        <Circle cx={-14} cy={2} r={1.5} fill={COURSE_COLORS.pole} />
      </G>
      <Rect y={184} width={SCENE_WIDTH} height={36} fill={`url(#${id}shadow)`} />
    </>
  );
}

interface TourCoverProps {
  /** Usually the tour's id. Equal seeds give equal landscapes. */
  seed: string;
  height: number;
  /** Overrides the palette that `seed` selects. */
  sceneName?: SceneName;
}

/** A vector landscape that fills its parent's width, cropped from the top and sides to fit. */
export const TourCover = memo(function TourCover({ seed, height, sceneName }: TourCoverProps) {
  const id = useId().replace(/\W/g, '');
  const scene = createScene(seed, sceneName);

  return (
    <View aria-hidden className="overflow-hidden" style={{ height }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Gradients scene={scene} id={id} />
        <Sky scene={scene} id={id} />
        <G transform={`matrix(${scene.isMirrored ? `-1 0 0 1 ${SCENE_WIDTH} 0` : '1 0 0 1 0 0'})`}>
          <Mountains scene={scene} id={id} />
          <Course scene={scene} id={id} />
        </G>
      </Svg>
    </View>
  );
});
