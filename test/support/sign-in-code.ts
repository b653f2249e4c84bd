export function createWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}
