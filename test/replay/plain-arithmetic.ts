// The plain replay shares no code with src/, so that a fault there cannot hide here.

export const sum = values => values.reduce((total, value) => total + value, 0);

/** Half-up, for non-negative integers. */
export function divide(dividend, divisor) {
  return Number(
    (2n * BigInt(dividend) + BigInt(divisor)) / (2n * BigInt(divisor)),
  );
}

export function scale(value, multiplier, divisor) {
  return divide(BigInt(value) * BigInt(multiplier), divisor);
}

export function shareByLargestRemainder(amount, weights) {
  const total = BigInt(sum(weights));
  if (total === 0n) {
    return weights.map(() => 0);
  }
  const shares = weights.map(weight =>
    Number((BigInt(amount) * BigInt(weight)) / total),
  );
  const remainders = weights.map(weight =>
    Number((BigInt(amount) * BigInt(weight)) % total),
  );
  while (sum(shares) < amount) {
    const index = remainders.indexOf(Math.max(...remainders));
    shares[index] += 1;
    remainders[index] = -1;
  }
  return shares;
}
