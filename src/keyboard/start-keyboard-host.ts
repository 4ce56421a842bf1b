import type { Services } from '@/services/services';

export function startKeyboardHost(_services: Services): void {}
