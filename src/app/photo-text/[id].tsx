export { PhotoEditorScreen as default } from '@/screens/photo-editor';
