export { PhotoStartScreen as default } from '@/screens/photo-start';
