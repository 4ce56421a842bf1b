import { clearLearnedVocabulary } from '@/persistence/learned-vocabulary';
import { SETTINGS_STORE } from '@/persistence/settings-store';
import type { KeyValueStorage } from '@/persistence/storage/key-value-storage';
import { createMemoryStorage } from '@/persistence/storage/memory-storage';
import { createStoreRegistry, type StoreRegistry } from '@/persistence/store-registry';
import { JournalStorage } from './journal-storage';
import { applySharedState, SHARED_STATE_FILE_NAME, SHARED_STORAGE_IDS } from './shared-state';
import type { ExtensionHost } from './types';

/** Holds the last `learnedDataResetCount` that the extension has acted on. */
const RESET_COUNT_FILE_NAME = 'applied-reset-count.txt';

/** The extension's stores. Those that the app owns are copies in memory; each other one is a journal file. */
export class ExtensionStores {
  readonly registry: StoreRegistry = createStoreRegistry((storageId) => this.openStorage(storageId));
  private readonly journals: JournalStorage[] = [];
  private appliedStateJson = '';

  constructor(private readonly host: ExtensionHost) {}

  /** Applies whatever the app has changed since the last call. An unreadable file changes nothing. */
  loadSharedState(): void {
    const stateJson = this.host.readTextFile('appGroup', SHARED_STATE_FILE_NAME);
    if (!stateJson || stateJson === this.appliedStateJson) return;
    this.appliedStateJson = stateJson;
    applySharedState(this.registry, stateJson);
    this.applyResetRequest();
  }

  hasStaleJournal(): boolean {
    return this.journals.some((journal) => journal.isStale());
  }

  compactJournals(): void {
    for (const journal of this.journals) journal.compactFile();
  }

  private openStorage(storageId: string): KeyValueStorage {
    if (SHARED_STORAGE_IDS.includes(storageId)) return createMemoryStorage();
    const journal = new JournalStorage(this.host, `${storageId}.jsonl`);
    this.journals.push(journal);
    return journal;
  }

  private applyResetRequest(): void {
    const { learnedDataResetCount } = this.registry.getStore(SETTINGS_STORE).getSettings();
    if (learnedDataResetCount === 0) return;
    const appliedCountText = this.host.readTextFile('privateContainer', RESET_COUNT_FILE_NAME);
    // Any other count is a request, also a lower one: the app's count restarts when a backup is restored.
    if (typeof appliedCountText !== 'string' || Number(appliedCountText) === learnedDataResetCount) return;
    clearLearnedVocabulary(this.registry);
    if (this.journals.every((journal) => journal.isSaved())) {
      this.host.writePrivateFile(RESET_COUNT_FILE_NAME, String(learnedDataResetCount));
    }
  }
}
