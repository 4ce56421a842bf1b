import urduData from '@assets/language/urdu.json';
import { loadModels } from './models';

test('decodes a token the same way whatever was decoded before', () => {
  const { decoder } = loadModels(urduData);
  const expectedWords = decoder.decodeToken('kitab');

  for (const token of ['kitabon', 'kis', 'ki']) decoder.decodeToken(token);

  expect(decoder.decodeToken('kitab')).toEqual(expectedWords);
});
