import { sum } from '../values/sum';

/**
 * Splits paise in proportion to the weights, so that the shares add up exactly: the paise left by
 * rounding down go to the largest remainders. BigInt, since amount times weight can pass 2^53.
 */
export function apportion(paise: number, weights: number[]): number[] {
  const whole = BigInt(sum(weights));
  if (whole === 0n) return weights.map((_, place) => (place === 0 ? paise : 0));

  const parts = weights.map((weight) => {
    const product = BigInt(paise) * BigInt(weight);
    return { share: Number(product / whole), remainder: Number(product % whole) };
  });
  const spare = paise - sum(parts.map(({ share }) => share));
  for (const part of [...parts].sort((a, b) => b.remainder - a.remainder).slice(0, spare)) {
    part.share += 1;
  }
  return parts.map(({ share }) => share);
}
