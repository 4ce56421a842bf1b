export { AddWordScreen as default } from '@/screens/add-word';
