import * as z from 'zod';

const ARABIC_ZERO = 0x0660;
const URDU_ZERO = 0x06f0;
/** White space, dashes, punctuation, and the direction marks that a copied phone number carries. */
const SEPARATORS = /[\s().\-\u2010-\u2015\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const COUNTRY_AND_TRUNK_PREFIX = /^(\+92|0092|92)?0?/;

function normalizeCharacters(text: string): string {
  return text
    .replace(SEPARATORS, '')
    .replace(/[\u0660-\u0669]/g, (digit) => String(digit.charCodeAt(0) - ARABIC_ZERO))
    .replace(/[\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) - URDU_ZERO));
}

/** Converts a mobile number, as people type or paste it, to the server's form: 03001234567. */
export const accountNumberSchema = z
  .string()
  .overwrite(normalizeCharacters)
  .min(1, 'Enter your Easy Paisa mobile number.')
  .overwrite((number) => number.replace(COUNTRY_AND_TRUNK_PREFIX, '0'))
  .regex(/^03\d{9}$/, 'Enter 11 digits that start with 03.');

/** Converts a retyped receipt code to a payment ref, whose Crockford Base32 alphabet has no I, L or O. */
export const receiptCodeSchema = z
  .string()
  .overwrite(normalizeCharacters)
  .min(1, 'Enter the code from your receipt.')
  .overwrite((code) => code.toUpperCase().replace(/O/g, '0').replace(/[IL]/g, '1'))
  .regex(/^[0-9A-Z]{20}$/, 'A receipt code has 20 letters and digits.');

/** For example "7K2M-9QXD-4TBV-0HNC-58RW". */
export function formatReceiptCode(ref: string): string {
  return ref.replace(/.{4}(?=.)/g, '$&-');
}
