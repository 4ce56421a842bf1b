export { QuickMessageEditorScreen as default } from '@/screens/quick-message-editor';
