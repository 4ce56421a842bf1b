import { RECENT_EMOJI_STORE } from '@/persistence/recent-emoji-store';
import { SETTINGS_STORE } from '@/persistence/settings-store';
import type { KeyPage, LayoutOptions } from '../layouts/types';
import { CommandSequencer } from './command-sequencer';
import type { ControlAction, PanelAction } from './control';
import { getFieldPolicy, type FieldPolicy } from './field-policy';
import { DEFAULT_INPUT_FIELD, type InputField } from './input-field';
import { PanelNavigator } from './panel-navigator';
import { resolveShiftState, ShiftKey } from './shift-key';
import type { TextEditor } from './text-editor';
import type { KeyboardDependencies } from './types';
import type { TypingCommand, TypingController } from './typing';

const EMOJI_SEARCH_LAYOUT: Partial<LayoutOptions> = {
  mode: 'english',
  canChangeMode: false,
  latinState: 'off',
  shiftState: 'off',
  fieldType: 'text',
  enterAction: 'search',
};

/** Performs each control's action, and holds the page, Shift and panel that result. It knows no geometry. */
export class KeyboardModel {
  readonly commands: CommandSequencer;
  readonly panels: PanelNavigator;
  readonly shiftKey: ShiftKey;
  private field = DEFAULT_INPUT_FIELD;
  private policy = getFieldPolicy(DEFAULT_INPUT_FIELD);
  private page: KeyPage = 'letters';
  private hasTypedOnPage = false;

  constructor(
    private readonly dependencies: KeyboardDependencies,
    private readonly typing: TypingController,
  ) {
    this.commands = new CommandSequencer(typing);
    this.panels = new PanelNavigator(dependencies, typing);
    this.shiftKey = new ShiftKey(dependencies.host.scheduleTimer);
  }

  startInput(field: InputField, editor: TextEditor): Promise<void> {
    this.field = field;
    this.policy = getFieldPolicy(field);
    this.panels.closePanel();
    this.shiftKey.setMode('automatic');
    this.showPage(this.policy.usesDigitLayout ? 'digits' : 'letters');
    return this.commands.startInput(field, editor);
  }

  finishInput(): Promise<void> {
    this.panels.closePanel();
    return this.commands.finishInput();
  }

  getPolicy(): FieldPolicy {
    return this.policy;
  }

  isConversionActive(): boolean {
    const { conversionEnabled } = this.dependencies.stores.getStore(SETTINGS_STORE).getSettings();
    return conversionEnabled && this.policy.allowsConversion;
  }

  getLayoutOptions(needsNextKeyboardKey: boolean): LayoutOptions {
    const { mode, latinState, shouldCapitalize } = this.typing.getState();
    const options: LayoutOptions = {
      page: this.page,
      mode,
      canChangeMode: this.isConversionActive(),
      latinState,
      shiftState: resolveShiftState(this.shiftKey.getMode(), shouldCapitalize),
      fieldType: this.field.type,
      enterAction: this.field.enterAction,
      needsNextKeyboardKey,
    };
    return this.panels.getPanel()?.type === 'emojiSearch' ? { ...options, ...EMOJI_SEARCH_LAYOUT } : options;
  }

  performAction(controlAction: ControlAction): void {
    const panel = this.panels.getPanel();
    const searchAction =
      panel?.type === 'emojiSearch' ? getEmojiSearchAction(controlAction, panel.query) : null;
    const action = searchAction ?? controlAction;
    switch (action.type) {
      case 'character':
        return this.typeCharacter(action.text, action.shiftedText ?? action.text);
      case 'space':
      case 'enter':
        this.leaveSymbolPage();
        return this.sendEdit(action);
      case 'backspace':
        return this.sendEdit(action);
      case 'pickCandidate':
      case 'forgetCandidate':
      case 'commitPreview':
      case 'insertPhrase':
        this.panels.closePanel();
        return this.sendEdit(action);
      case 'insertEmoji':
        return this.insertEmoji(action.text);
      case 'shift':
        return this.shiftKey.handlePress(this.typing.getState().shouldCapitalize);
      case 'lockCaps':
        return this.shiftKey.setMode('locked');
      case 'cycleMode':
      case 'cycleLatinState':
        this.shiftKey.setMode('automatic');
        return this.commands.sendCommand(action);
      case 'showPage':
        return this.showPage(this.policy.usesDigitLayout ? 'digits' : action.page);
      case 'showKeyboardPicker':
        return this.dependencies.host.showKeyboardPicker?.();
      case 'hideKeyboard':
        return this.dependencies.host.hideKeyboard?.();
      case 'closePopup':
        // Every action closes the popup, which is the controller's.
        return;
      default:
        return this.panels.performAction(action, this.policy);
    }
  }

  private typeCharacter(text: string, shiftedText: string): void {
    this.commands.sendCharacter(text, shiftedText, this.shiftKey.getMode());
    this.shiftKey.handleEdit();
    this.hasTypedOnPage = true;
    if (text === "'") this.leaveSymbolPage();
  }

  private sendEdit(command: TypingCommand): void {
    this.commands.sendCommand(command);
    this.shiftKey.handleEdit();
  }

  private insertEmoji(text: string): void {
    this.sendEdit({ type: 'insertText', text });
    if (this.policy.allowsStoring) this.dependencies.stores.getStore(RECENT_EMOJI_STORE).recordEmojiUse(text);
  }

  private showPage(page: KeyPage): void {
    this.page = page;
    this.hasTypedOnPage = false;
    if (this.panels.getPanel()?.type !== 'emojiSearch') this.panels.closePanel();
  }

  /** Letters usually follow an apostrophe, or a separator after a symbol. */
  private leaveSymbolPage(): void {
    const isSymbolPage = this.page === 'symbols' || this.page === 'moreSymbols';
    if (isSymbolPage && this.hasTypedOnPage) this.page = 'letters';
  }
}

/** Returns what a key does while the emoji search has the focus, or null if it acts as usual. */
function getEmojiSearchAction(action: ControlAction, query: string): PanelAction | null {
  switch (action.type) {
    case 'character':
      return { type: 'searchEmoji', query: query + action.text };
    case 'space':
      return { type: 'searchEmoji', query: `${query} `.trimStart() };
    case 'backspace':
      return { type: 'searchEmoji', query: query.slice(0, -1) };
    case 'shift':
    case 'lockCaps':
      return { type: 'searchEmoji', query };
    case 'enter':
      return { type: 'showEmojiResults', query };
    default:
      return null;
  }
}
