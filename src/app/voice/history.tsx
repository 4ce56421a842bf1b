export { VoiceHistoryScreen as default } from '@/screens/voice-history';
