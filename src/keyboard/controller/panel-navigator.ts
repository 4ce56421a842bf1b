import { QUICK_MESSAGE_STORE, type MessageCategory } from '@/persistence/quick-message-store';
import type { ControlAction, PanelAction } from './control';
import { EmojiBrowser } from './emoji-browser';
import type { FieldPolicy } from './field-policy';
import type { MessagesPanel, Panel } from './panel';
import type { KeyboardDependencies } from './types';
import type { TypingController } from './typing';

const MAX_EMOJI_QUERY_LENGTH = 30;

/** Holds the open panel. */
export class PanelNavigator {
  readonly emojiBrowser: EmojiBrowser;
  private panel: Panel | null = null;
  private lastVoiceSessionId = 0;

  constructor(
    private readonly dependencies: KeyboardDependencies,
    private readonly typing: TypingController,
  ) {
    this.emojiBrowser = new EmojiBrowser(dependencies);
  }

  getPanel(): Panel | null {
    return this.panel;
  }

  closePanel(): void {
    this.panel = null;
  }

  getGridCellAction(cellIndex: number): ControlAction | null {
    const { panel } = this;
    if (panel?.type === 'emoji' && panel.cells[cellIndex]) {
      return { type: 'insertEmoji', text: panel.cells[cellIndex].text };
    }
    if (panel?.type === 'messages' && panel.messages[cellIndex]) {
      return { type: 'insertPhrase', text: panel.messages[cellIndex].text };
    }
    return null;
  }

  performAction(action: PanelAction, policy: FieldPolicy): void {
    this.panel = this.createPanel(action, policy);
    if (action.type === 'openSettings') this.dependencies.host.openSettings?.();
  }

  private createPanel(action: PanelAction, policy: FieldPolicy): Panel | null {
    const { host } = this.dependencies;
    switch (action.type) {
      case 'showEmoji':
        return this.emojiBrowser.createDefaultPanel();
      case 'showEmojiTab':
        return this.emojiBrowser.createTabPanel(action.tabId);
      case 'searchEmoji':
        return this.emojiBrowser.createSearchPanel(action.query.slice(0, MAX_EMOJI_QUERY_LENGTH));
      case 'showEmojiResults':
        return this.emojiBrowser.createResultsPanel(action.query);
      case 'showMessages':
        return this.createMessagesPanel(action.category);
      case 'showMoreCandidates':
        return { type: 'moreCandidates', candidates: this.typing.getExpandedCandidates() };
      case 'confirmForgetCandidate':
        return { type: 'forgetCandidate', text: action.text };
      case 'startVoiceInput':
        if (!host.supportsVoice) return { type: 'appOnlyFeature', feature: 'voice' };
        return {
          type: 'voice',
          session: { id: ++this.lastVoiceSessionId, isIncognito: !policy.allowsStoring },
        };
      case 'openSettings':
        return host.openSettings ? null : { type: 'appOnlyFeature', feature: 'settings' };
      case 'closePanel':
        return null;
    }
  }

  private createMessagesPanel(category: MessageCategory): MessagesPanel {
    const messages = this.dependencies.stores.getStore(QUICK_MESSAGE_STORE).getMessages(category);
    return { type: 'messages', category, messages };
  }
}
