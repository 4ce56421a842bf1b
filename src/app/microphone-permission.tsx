export { VoicePermissionScreen as default } from '@/screens/voice-permission';
