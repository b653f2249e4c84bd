import {
  Canvas,
  Circle,
  DashPathEffect,
  Line,
  LinearGradient,
  Path,
} from '@shopify/react-native-skia';
import {useTheme} from '../../../context/theme.context';
import {createCurvePath, type Point} from '../chart-geometry';

/** With more points than this, only the selected one has a dot. */
const MAX_DOT_COUNT = 14;
/** Hexadecimal alpha of the area's top and bottom: 35% and 2%. */
const AREA_ALPHAS = ['59', '05'];

interface RevenueCanvasProps {
  width: number;
  height: number;
  points: readonly Point[];
  selectedPoint: Point;
  /** The y of each grid line, and of revenue 0. */
  gridYs: readonly number[];
  baselineY: number;
}

/** The only module that imports Skia. `RevenueChart` loads it on demand. */
export function RevenueCanvas({
  width,
  height,
  points,
  selectedPoint,
  gridYs,
  baselineY,
}: RevenueCanvasProps) {
  const {colors} = useTheme();
  const curve = createCurvePath(points);
  const area = `${curve} V ${baselineY} H ${points[0]?.x ?? 0} Z`;
  return (
    <Canvas style={{width, height}}>
      {gridYs.map(y => (
        <Line
          key={y}
          p1={{x: 0, y}}
          p2={{x: width, y}}
          color={colors.track}
          strokeWidth={1}>
          {y !== baselineY && <DashPathEffect intervals={[4, 4]} />}
        </Line>
      ))}
      <Path path={area}>
        <LinearGradient
          start={{x: 0, y: 0}}
          end={{x: 0, y: height}}
          colors={AREA_ALPHAS.map(alpha => colors.brandFill + alpha)}
        />
      </Path>
      <Line
        p1={selectedPoint}
        p2={{x: selectedPoint.x, y: baselineY}}
        color={colors.brandInk}
        strokeWidth={1}
      />
      <Path
        path={curve}
        color={colors.brandInk}
        style="stroke"
        strokeWidth={3}
        strokeCap="round"
      />
      {points.length <= MAX_DOT_COUNT &&
        points.map(point => (
          <Circle key={point.x} c={point} r={4} color={colors.brandInk} />
        ))}
      <Circle c={selectedPoint} r={7.5} color={colors.brandInk} />
      <Circle c={selectedPoint} r={4} color={colors.surface} />
    </Canvas>
  );
}
