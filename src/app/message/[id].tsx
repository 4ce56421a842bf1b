export { QuickMessageDetailScreen as default } from '@/screens/quick-message-detail';
