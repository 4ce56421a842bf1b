import { DEFAULT_INPUT_FIELD, type InputField } from '@/keyboard/controller/input-field';
import { createMemoryEditor, type MemoryEditor } from '@/keyboard/controller/memory-editor';
import type { TextEditor } from '@/keyboard/controller/text-editor';
import {
  createTypingController,
  type TypingController,
  type TypingDependencies,
} from '@/keyboard/controller/typing';
import { parseKeys, type ReplayStep } from './parse-keys';

export type ReplayFieldOptions = {
  field?: Partial<InputField>;
  editor?: MemoryEditor;
  /** Puts a layer between the controller and `editor`, to imitate a slow or faulty host. */
  wrapEditor?: (editor: MemoryEditor) => TextEditor;
};

/** The real typing controller, focused on an in-memory field and driven by key strings. */
export class ReplayKeyboard {
  readonly controller: TypingController;
  readonly editor: MemoryEditor;
  private readonly inputStart: Promise<void>;

  constructor(
    dependencies: TypingDependencies,
    { field, editor = createMemoryEditor(), wrapEditor }: ReplayFieldOptions = {},
  ) {
    this.controller = createTypingController(dependencies);
    this.editor = editor;
    this.inputStart = this.controller.startInput(
      { ...DEFAULT_INPUT_FIELD, ...field },
      wrapEditor?.(editor) ?? editor,
    );
  }

  getFieldText(): string {
    return this.editor.getText();
  }

  getCandidateTexts(): string[] {
    return this.controller.getState().candidates.map(({ text }) => text);
  }

  async typeKeys(keys: string): Promise<void> {
    await this.inputStart;
    for (const step of parseKeys(keys)) await this.runStep(step);
  }

  private async runStep(step: ReplayStep): Promise<void> {
    if (step.type === 'clearField') {
      this.editor.setText('');
      await this.controller.handleEditorChange();
    } else if (step.type === 'tapCandidate') {
      // A tap on an empty slot does nothing.
      const text = this.getCandidateTexts().at(step.index);
      if (text) await this.controller.dispatchCommand({ type: 'pickCandidate', text });
    } else {
      await this.controller.dispatchCommand(step);
    }
  }
}
