/** A count, or a decimal string from the API. Charts convert it to a float only to draw it. */
export type ChartValue = number | string;

/** Each value's share of `total`, cut off in order so that the shares never add up to more than 1. */
export function computeFractions(values: readonly ChartValue[], total: ChartValue): number[] {
  const divisor = Number(total);
  let available = 1;
  return values.map((value) => {
    const fraction = divisor > 0 ? Math.min(Math.max(Number(value) / divisor, 0), available) : 0;
    available -= fraction;
    return fraction;
  });
}
