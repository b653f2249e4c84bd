import {Children, type PropsWithChildren} from 'react';
import {View} from 'react-native';

/** Lays a few children out in equal columns. Use List for long grids. */
export function Grid({
  columnCount = 2,
  children,
}: PropsWithChildren<{columnCount?: number}>) {
  const cells = Children.toArray(children);
  const rowCount = Math.ceil(cells.length / columnCount);
  return (
    <View className="gap-3">
      {Array.from({length: rowCount}, (_row, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-3">
          {Array.from({length: columnCount}, (_column, columnIndex) => (
            <View key={columnIndex} className="flex-1">
              {cells[rowIndex * columnCount + columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
