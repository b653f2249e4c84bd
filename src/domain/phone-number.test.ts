import {formatPhoneNumber, parsePhoneNumber} from './phone-number';

test.each([
  '081234567890',
  '81234567890',
  '6281234567890',
  '+62 (0)812-3456-7890',
  '+62 0812 3456 7890',
  '\u202a+62 812\u20113456\u20117890\u202c',
  '006281234567890',
])('%j is one Indonesian number', text => {
  expect(parsePhoneNumber(text)).toEqual({ok: true, value: '+6281234567890'});
});

test('another country keeps its code', () => {
  expect(parsePhoneNumber('+65 9123 4567')).toEqual({
    ok: true,
    value: '+6591234567',
  });
});

test.each(['0812', '0812345678901234567', 'nomor', ''])(
  '%j is refused',
  text => {
    expect(parsePhoneNumber(text)).toEqual({ok: false, code: 'phoneInvalid'});
  },
);

test('an Indonesian number is shown as it is dialled', () => {
  expect(formatPhoneNumber('+6281234567890')).toBe('0812-3456-7890');
});
