import { screen } from '@testing-library/react-native';
import { QUICK_MESSAGE_STORE } from '@/persistence/quick-message-store';
import { createTestServices, renderApp } from './render-app';

/** Mounts the app at `url` with the user messages in `textsById`. */
export async function renderWithMessages(url, textsById: Record<string, string> = {}) {
  const textSharing = { copyText: jest.fn(async () => {}), shareText: jest.fn(async () => {}) };
  const services = createTestServices({ textSharing });
  const store = services.stores.getStore(QUICK_MESSAGE_STORE);
  for (const [id, text] of Object.entries(textsById)) store.saveMessage(id, text);
  await renderApp(url, services);
  return { store, textSharing, stores: services.stores };
}

export function getListedTexts() {
  return screen.queryAllByTestId('message-card').map((card) => card.props.accessibilityLabel);
}
