import { accountNumberSchema, formatReceiptCode, receiptCodeSchema } from './payment-input';

test.each([
  '03001234567',
  '0300-1234567',
  ' 0300 123 4567\n',
  '+92 300 1234567',
  '+92 (0) 300 1234567',
  '923001234567',
  '0092 300 1234567',
  '3001234567',
  '۰۳۰۰۱۲۳۴۵۶۷',
  '٠٣٠٠١٢٣٤٥٦٧',
  '\u202a+92\u00a0300\u20111234567\u202c',
])('accepts the account number %j', (text) => {
  expect(accountNumberSchema.parse(text)).toBe('03001234567');
});

test.each(['0300123456', '030012345678', '021-34567890', '+91 300 1234567', '0300123456x'])(
  'refuses the account number %j',
  (text) => {
    expect(accountNumberSchema.safeParse(text).error.issues[0].message).toMatch('11 digits');
  },
);

test('asks for a missing account number', () => {
  expect(accountNumberSchema.safeParse(' ').error.issues[0].message).toMatch('Enter your');
});

test.each(['7K2M-9QXD-4TBV-0HNC-58R1', ' 7k2m 9qxd 4tbv ohnc 58rl\n'])(
  'accepts the receipt code %j',
  (text) => {
    expect(receiptCodeSchema.parse(text)).toBe('7K2M9QXD4TBV0HNC58R1');
  },
);

test.each(['', '7K2M-9QXD', '7K2M9QXD4TBV0HNC58/?'])('refuses the receipt code %j', (text) => {
  expect(receiptCodeSchema.safeParse(text).success).toBe(false);
});

test('formats a receipt code in groups of four', () => {
  expect(formatReceiptCode('7K2M9QXD4TBV0HNC58R1')).toBe('7K2M-9QXD-4TBV-0HNC-58R1');
});
