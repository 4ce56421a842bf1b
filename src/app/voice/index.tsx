export { VoiceScreen as default } from '@/screens/voice';
