import {memo} from 'react';
import {PixelRatio, View} from 'react-native';
import {encode} from 'uqr';
import {useTheme} from '../../../context/theme.context';

const QUIET_ZONE_MODULE_COUNT = 4;

interface QrCodeProps {
  payload: string;
  label: string;
  maxSize: number;
}

/** Joins adjacent dark modules, which halves the number of views. */
function listDarkRuns(rows: readonly boolean[][]) {
  const runs: {row: number; column: number; length: number}[] = [];
  rows.forEach((modules, row) =>
    modules.forEach((isDark, column) => {
      const lastRun = runs.at(-1);
      if (isDark && lastRun && modules[column - 1]) {
        lastRun.length += 1;
      } else if (isDark) {
        runs.push({row, column, length: 1});
      }
    }),
  );
  return runs;
}

export const QrCode = memo(function QrCode({
  payload,
  label,
  maxSize,
}: QrCodeProps) {
  const {colors} = useTheme();
  const {data, size} = encode(payload, {
    ecc: 'M',
    border: QUIET_ZONE_MODULE_COUNT,
  });
  // Modules of whole physical pixels leave no seams between rows.
  const moduleSize =
    Math.floor((maxSize * PixelRatio.get()) / size) / PixelRatio.get();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="bg-paper"
      style={{width: size * moduleSize, height: size * moduleSize}}>
      {listDarkRuns(data).map(({row, column, length}) => (
        <View
          key={row * size + column}
          style={{
            position: 'absolute',
            top: row * moduleSize,
            left: column * moduleSize,
            width: length * moduleSize,
            height: moduleSize,
            backgroundColor: colors.paperInk,
          }}
        />
      ))}
    </View>
  );
});
