import { createLearnedVocabulary } from '@/persistence/learned-vocabulary';
import { SETTINGS_STORE } from '@/persistence/settings-store';
import type { StoreRegistry } from '@/persistence/store-registry';
import { createChangeEmitter, type Subscribe } from '@/utils/change-emitter';
import type { Unsubscribe } from '@/utils/event-emitter';
import type { Candidate, LearnedVocabulary } from '../../engine/types';
import { DEFAULT_INPUT_FIELD, type InputField } from '../input-field';
import { memoizeLastCall } from '../memoize';
import type { TextEditor } from '../text-editor';
import { EMPTY_COMPOSITION, type Composition } from './composition';
import type { EngineProvider } from './engine-provider';
import { Learner } from './learner';
import { ModeSelector } from './mode-selector';
import { SerialQueue } from './serial-queue';
import { NO_SUGGESTIONS } from './suggestions';
import type { TypingCommand, TypingController, TypingState } from './types';
import { getEffectivePolicy, type TypingContext } from './typing-context';
import { TypingSession } from './typing-session';
import { createTypingState } from './typing-state';

export type TypingDependencies = { stores: StoreRegistry; engines: EngineProvider };

/** Orders every event through one queue, and holds what outlives a field: the mode and the state. */
class QueuedTypingController implements TypingController {
  private readonly queue = new SerialQueue();
  private readonly changes = createChangeEmitter();
  private readonly getPolicy = memoizeLastCall(getEffectivePolicy);
  private readonly modeSelector: ModeSelector;
  private readonly vocabulary: LearnedVocabulary;
  private field = DEFAULT_INPUT_FIELD;
  private session: TypingSession | null = null;
  private subscriptions: Unsubscribe[] = [];
  private isContextStale = false;
  private state: TypingState;
  private stateJson: string;

  readonly subscribe: Subscribe = this.changes.subscribe;
  readonly getState = (): TypingState => this.state;

  constructor(private readonly dependencies: TypingDependencies) {
    this.modeSelector = new ModeSelector(dependencies.stores.getStore(SETTINGS_STORE));
    this.vocabulary = createLearnedVocabulary(dependencies.stores);
    this.state = this.computeState();
    this.stateJson = JSON.stringify(this.state);
  }

  getExpandedCandidates(): readonly Candidate[] {
    return this.session?.getExpandedCandidates() ?? [];
  }

  startInput(field: InputField, editor: TextEditor): Promise<void> {
    return this.enqueueTask(async () => {
      const { stores, engines } = this.dependencies;
      await this.closeSession();
      this.field = field;
      this.modeSelector.applyDefaultMode();
      this.session = new TypingSession(editor, this.createContext(), new Learner(stores));
      this.subscriptions = [stores.getStore(SETTINGS_STORE), engines].map(({ subscribe }) =>
        subscribe(() => this.invalidateContext()),
      );
      await this.session.readEditor();
    });
  }

  finishInput(): Promise<void> {
    return this.enqueueTask(() => this.closeSession());
  }

  handleEditorChange(): Promise<void> {
    return this.enqueueTask(async () => {
      // Every task reads the editor or closes it, so an event with a task behind it needs no read.
      if (!this.session || this.queue.getTaskCount() > 1) return;
      await this.session.readEditor();
      this.updateMode(this.session.getComposition());
    });
  }

  dispatchCommand(command: TypingCommand): Promise<void> {
    return this.enqueueTask(async () => {
      if (!this.session) return;
      await this.session.executeCommand(command);
      this.updateMode(this.session.getComposition(), command.type);
    });
  }

  private updateMode(composition: Composition, commandType?: TypingCommand['type']): void {
    const { modeSelector } = this;
    const { policy, mode, latinState } = this.createContext();
    if (!policy.allowsConversion) return;
    if (commandType === 'cycleMode') modeSelector.cycleMode();
    else if (commandType === 'cycleLatinState' && mode === 'roman') modeSelector.cycleLatinState();
    else modeSelector.trackLatinWord(composition, commandType);
    this.isContextStale ||= modeSelector.getMode() !== mode || modeSelector.getLatinState() !== latinState;
  }

  private async closeSession(): Promise<void> {
    const { session } = this;
    this.session = null;
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    this.modeSelector.finishLatinWord();
    await session?.finishInput();
  }

  private enqueueTask(task: () => Promise<void>): Promise<void> {
    return this.queue.enqueueTask(async () => {
      if (this.isContextStale) await this.refreshContext();
      await task();
      if (this.isContextStale) await this.refreshContext();
      this.publishState();
    });
  }

  private invalidateContext(): void {
    if (this.isContextStale) return;
    this.isContextStale = true;
    void this.handleEditorChange();
  }

  private async refreshContext(): Promise<void> {
    this.isContextStale = false;
    this.modeSelector.applyDefaultMode();
    await this.session?.updateContext(this.createContext());
  }

  private createContext(): TypingContext {
    const { stores, engines } = this.dependencies;
    const policy = this.getPolicy(this.field, stores.getStore(SETTINGS_STORE).getSettings());
    return {
      field: this.field,
      policy,
      mode: policy.allowsConversion ? this.modeSelector.getMode() : 'english',
      latinState: policy.allowsConversion ? this.modeSelector.getLatinState() : 'off',
      engines,
      vocabulary: this.vocabulary,
    };
  }

  private computeState(): TypingState {
    if (this.session) return this.session.getState();
    return createTypingState({
      composition: EMPTY_COMPOSITION,
      context: this.createContext(),
      suggestions: NO_SUGGESTIONS,
      isActiveWordInField: false,
    });
  }

  private publishState(): void {
    const state = this.computeState();
    const stateJson = JSON.stringify(state);
    if (stateJson === this.stateJson) return;
    this.state = state;
    this.stateJson = stateJson;
    this.changes.emitChange();
  }
}

export function createTypingController(dependencies: TypingDependencies): TypingController {
  return new QueuedTypingController(dependencies);
}
