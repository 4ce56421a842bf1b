export { createEngineProvider, type EngineProvider } from './engine-provider';
export type { TypingCommand, TypingController, TypingState } from './types';
export { getLanguage } from './typing-context';
export { createTypingController, type TypingDependencies } from './typing-controller';
