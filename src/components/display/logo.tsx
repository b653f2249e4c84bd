import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {COLORS} from '../../utils/theme';

const GRID_SIZE = 100;
const {brandFill, paper, paperInk, cautionFill} = COLORS.light;

const SLIP_TEETH = [33.75, 45.75, 57.75].map(left => ({
  left,
  top: 18.75,
  width: 8.5,
  height: 8.5,
  radius: 0.8,
  color: paper,
  rotation: 45,
}));

// Rectangles on the grid, back to front: a sales slip rising from a till drawer.
const SHAPES = [
  {left: 0, top: 0, width: 100, height: 100, radius: 26, color: brandFill},
  ...SLIP_TEETH,
  {left: 32, top: 23, width: 36, height: 36, radius: 0, color: paper},
  {left: 38, top: 31, width: 24, height: 4, radius: 2, color: brandFill},
  {left: 38, top: 40, width: 15, height: 4, radius: 2, color: brandFill},
  {left: 19, top: 52, width: 62, height: 28, radius: 7, color: paperInk},
  {left: 40, top: 63, width: 20, height: 6, radius: 3, color: cautionFill},
];

export function Logo({size = 80}: {size?: number}) {
  const {t} = useTranslation();
  const scale = size / GRID_SIZE;
  return (
    <View
      accessible
      role="img"
      aria-label={t('appName')}
      style={{width: size, height: size}}>
      {SHAPES.map((shape, index) => (
        <View
          key={index}
          className="absolute"
          style={{
            left: shape.left * scale,
            top: shape.top * scale,
            width: shape.width * scale,
            height: shape.height * scale,
            borderRadius: shape.radius * scale,
            backgroundColor: shape.color,
            transform:
              'rotation' in shape ? [{rotate: `${shape.rotation}deg`}] : [],
          }}
        />
      ))}
    </View>
  );
}
