export { QuickMessagesScreen as default } from '@/screens/quick-messages';
