/** Numbers as one string of fixed-width digits, which loads much faster than an array. */
export interface NumberColumn {
  /** Each number is stored as `round(number * scale) - min`. */
  scale: number;
  min: number;
  width: number;
  digits: string;
}

const RADIX = 36;

export function createNumberColumn(values: number[], scale = 1): NumberColumn {
  const integers = values.map((value) => Math.round(value * scale));
  const min = Math.min(...integers);
  const width = (Math.max(...integers) - min).toString(RADIX).length;
  const digits = integers
    .map((value) => (value - min).toString(RADIX).padStart(width, "0"))
    .join("");
  return { scale, min, width, digits };
}

export function readNumber({ scale, min, width, digits }: NumberColumn, index: number): number {
  return (parseInt(digits.slice(index * width, (index + 1) * width), RADIX) + min) / scale;
}
