/**
 * Numeric tables are stored as printable ASCII and read in place, so that loading them costs neither
 * time nor memory beyond the string itself.
 */
const ZERO_CHAR_CODE = 35;
export const RADIX = 92;

/** Non-negative integers of `width` digits each, most significant first. */
export type PackedIntegers = { width: number; digits: string };

export function packIntegers(values: readonly number[]): PackedIntegers {
  const maxValue = values.reduce((max, value) => Math.max(max, value), 0);
  let width = 1;
  while (RADIX ** width <= maxValue) width++;
  return { width, digits: values.map((value) => encodeInteger(value, width)).join('') };
}

function encodeInteger(value: number, width: number): string {
  let text = '';
  while (text.length < width) {
    const digit = value % RADIX;
    text = encodeDigit(digit) + text;
    value = (value - digit) / RADIX;
  }
  return text;
}

export function encodeDigit(digit: number): string {
  return String.fromCharCode(ZERO_CHAR_CODE + digit);
}

export function readDigit(digits: string, index: number): number {
  return digits.charCodeAt(index) - ZERO_CHAR_CODE;
}

export function countIntegers({ width, digits }: PackedIntegers): number {
  return digits.length / width;
}

export function readInteger({ width, digits }: PackedIntegers, index: number): number {
  let offset = index * width;
  const end = offset + width;
  let value = digits.charCodeAt(offset) - ZERO_CHAR_CODE;
  while (++offset < end) value = value * RADIX + digits.charCodeAt(offset) - ZERO_CHAR_CODE;
  return value;
}

/** Returns the first index of the ascending range `start` to `end` that holds at least `value`, or `end`. */
export function findLowerBound(integers: PackedIntegers, value: number, start: number, end: number): number {
  while (start < end) {
    const middle = (start + end) >> 1;
    if (readInteger(integers, middle) < value) start = middle + 1;
    else end = middle;
  }
  return start;
}

/** Returns the index of `value` in the ascending range from `start` to `end` (exclusive), or -1. */
export function findInteger(integers: PackedIntegers, value: number, start: number, end: number): number {
  const index = findLowerBound(integers, value, start, end);
  return index < end && readInteger(integers, index) === value ? index : -1;
}

/** `findInteger` by native substring search, which without a JIT is faster for a few thousand integers. */
export function scanForInteger(integers: PackedIntegers, value: number, start: number, end: number): number {
  const { width, digits } = integers;
  const rangeDigits = digits.slice(start * width, end * width);
  const valueDigits = encodeInteger(value, width);
  let offset = rangeDigits.indexOf(valueDigits);
  while (offset >= 0) {
    // A match can span two integers, so it must be verified.
    const index = start + Math.floor(offset / width);
    if (readInteger(integers, index) === value) return index;
    offset = rangeDigits.indexOf(valueDigits, offset + 1);
  }
  return -1;
}
