import { z } from 'zod';
import { MAX_TOKEN_LENGTH } from '@/keyboard/engine/limits';
import { normalizeUrdu } from '@/keyboard/engine/orthography';
import { MAX_USER_WORD_LENGTH } from '@/persistence/user-word-store';

export const wordFormSchema = z.object({
  roman: z
    .string()
    .trim()
    .min(1, 'Enter how you spell it in Roman.')
    .max(MAX_TOKEN_LENGTH, `Use ${MAX_TOKEN_LENGTH} letters at most.`)
    .regex(/^[a-z]*$/i, 'Use only the letters a–z, with no spaces.'),
  urdu: z
    .string()
    .trim()
    .overwrite(normalizeUrdu)
    .min(1, 'Enter the word that Takhti should write.')
    .max(MAX_USER_WORD_LENGTH, `Use ${MAX_USER_WORD_LENGTH} characters at most.`),
});

export type WordForm = z.infer<typeof wordFormSchema>;
