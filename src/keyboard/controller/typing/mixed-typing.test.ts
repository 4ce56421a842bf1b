import { typeText } from '@tests/support/typing-keyboard';

test.each([
  'www.bbc.co.uk',
  'nadra.gov.pk/form?id=7',
  'http://localhost:8000',
  'my-shop.com',
  'bbc.co.uk',
  'iitd.ac.in',
  'daraz.com.pk',
  'geo.tv',
  'fee_slip.pdf',
  'naat.mp3',
  'ali_khan',
  'B.A',
  'Q&A',
  'a.o.a',
  'p.m.',
  'youtu.be/aBc_9',
  'ali_khan+news@mail.example.to',
  'ali.k92@example.com',
  '@ali.khan',
  '#Eid_Mubarak',
  '0300-1234567',
  '1,500.50',
  'Rs.500',
  '10:30am',
  'covid-19',
  'G-9/4',
  '.5',
  ':P',
  ';)',
])('leaves %s as typed between Urdu words', async (token) => {
  expect(await typeText(`yeh ${token} hai`)).toBe(`یہ ${token} ہے`);
});

test('leaves a very long URL as typed', async () => {
  const url = `https://example.com/${'path,to/'.repeat(60)}`;

  expect(await typeText(`${url} hai`)).toBe(`${url} ہے`);
});

test('converts a word that only starts like a domain ending', async () => {
  expect(await typeText('theek hai.computer ')).toBe('ٹھیک ہے۔کمپیوٹر ');
});

test.each(['app', 'apk', 'ai'])('converts the Urdu word %s after a full stop', async (word) => {
  expect(await typeText(`theek hai.${word} `)).not.toMatch(/[a-z]/);
});

test('converts two one-letter words around a full stop', async () => {
  expect(await typeText('theek h.m ')).toBe('ٹھیک ہے۔میں ');
});

test.each(['fb.me', 'youtu.be', 'google.co'])('leaves %s as typed in an address bar', async (domain) => {
  expect(await typeText(domain, { field: { type: 'url' } })).toBe(domain);
});

test('converts words between underscores', async () => {
  expect(await typeText('_bohat shukria_')).toBe('_بہت شکریہ_');
});

test.each([':D', ';)'])('leaves %s as typed directly after a word', async (emoticon) => {
  expect(await typeText(`acha${emoticon} `)).toBe(`اچھا${emoticon} `);
});

test('applies typed capitals to a word that was learned in Latin letters', async () => {
  expect(await typeText('ok{preview-tap}OK ')).toBe('ok OK ');
});

test('keeps the Urdu word before a comma and a number', async () => {
  expect(await typeText('theek hai,5 ')).toBe('ٹھیک ہے،5 ');
});

test('converts a word after a number and a comma', async () => {
  expect(await typeText('5,kal ')).toBe('5,کل ');
});

test('converts a token again after its digit is deleted', async () => {
  expect(await typeText('salam1{backspace} ')).toBe('سلام ');
});

test('restores a domain after an extra letter is deleted', async () => {
  expect(await typeText('example.comm{backspace} ')).toBe('example.com ');
});

test('restores only the last word of a phrase to start an e-mail address', async () => {
  expect(await typeText('bil kul@example.com')).toBe('بل kul@example.com');
});

test('offers the Urdu form of a token with a digit second', async () => {
  expect(await typeText('5baje{candidate2}')).toBe('5بجے ');
});

test('offers Urdu digits for a number', async () => {
  expect(await typeText('786{candidate2}')).toBe('۷۸۶ ');
});

test('keeps every word Latin under the Latin lock', async () => {
  expect(await typeText('{globe-long-press}{globe-long-press}see you soon. ')).toBe('see you soon. ');
});

test('releases the Latin lock on a third long-press', async () => {
  expect(await typeText('{globe-long-press}{globe-long-press}ok {globe-long-press}ji')).toBe('ok جی');
});

test.each(['wi-fi', "don't"])('treats %s as one Latin word', async (word) => {
  expect(await typeText(`{globe-long-press}${word} hai`)).toBe(`${word} ہے`);
});

test.each([
  ['a full stop and a space', 'office. ', 'office. جانا'],
  ['Send', 'office{clear-field}', 'جانا'],
])('converts again after a Latin word ends with %s', async (_description, keys, expectedText) => {
  expect(await typeText(`{globe-long-press}${keys}jana`)).toBe(expectedText);
});

test('keeps the Latin request when the word is deleted and typed again', async () => {
  expect(await typeText('{globe-long-press}p{backspace}office')).toBe('office');
});

test('keeps the Latin request across a space that precedes the word', async () => {
  expect(await typeText('kal{globe-long-press} office jana')).toBe('کل office جانا');
});

test('does not autocorrect a Latin word in Roman mode', async () => {
  expect(await typeText('{globe-long-press}recieve ')).toBe('recieve ');
});

test('edits a reopened Latin word in Latin', async () => {
  expect(await typeText('meeting{preview-tap}{backspace}s hai')).toBe('meetings ہے');
});

test('does not restore an Urdu word for a digit typed in another mode', async () => {
  expect(await typeText('salam {globe}{globe}{backspace}5')).toBe('سلام5');
});

test.each(["@ali's", "90's", "google.com's"])('keeps the suffix of %s as typed', async (keys) => {
  expect(await typeText(`${keys} `)).toBe(`${keys} `);
});
