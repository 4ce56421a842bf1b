/** The fake recognizer hears one sentence per dictation, in this order. */
export const SCRIPTED_SENTENCES = [
  'میں کل صبح دس بجے دفتر پہنچ جاؤں گا۔',
  'آپ فکر نہ کریں۔',
  'گھر پہنچ کر سب کی تصویریں کھینچیں اور مجھے بھیج دیں۔',
];
