import {fitTitleColumn, measureColumn} from './table-layout';

test('the title column takes the room that the next column cannot use', () => {
  expect(fitTitleColumn(340, [70, 110, 110])).toEqual({
    titleWidth: 160,
    hasHiddenColumns: true,
  });
});

test('a table that fits hides no column', () => {
  expect(fitTitleColumn(340, [120])).toEqual({
    titleWidth: 220,
    hasHiddenColumns: false,
  });
});

test('with large text the first figure still starts on screen', () => {
  expect(fitTitleColumn(170, [110]).titleWidth).toBeLessThan(170);
});

test('a three-word label gets the width of its longer line', () => {
  const measureLabel = label => measureColumn(null, {type: 'count', label}, []);

  expect(measureLabel('Omzet tanpa pajak')).toBe(measureLabel('Omzet-tanpa'));
});
