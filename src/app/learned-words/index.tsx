export { LearnedWordsScreen as default } from '@/screens/learned-words';
