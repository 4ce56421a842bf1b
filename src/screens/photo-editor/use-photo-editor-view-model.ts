import { useCallback, useEffect, useReducer, useRef, useState } from 'react';
import { useToast } from '@/contexts/toast-context';
import { useBackButton } from '@/hooks/use-back-button';
import { useStore } from '@/hooks/use-store';
import { PHOTO_PROJECT_STORE } from '@/persistence/photo-project-store';
import { createEditorState, reduceEditorState } from '@/photo-text/editor-state';
import type { Size } from '@/photo-text/geometry';
import { createLayers } from '@/photo-text/layers';
import { MAX_LAYER_COUNT } from '@/photo-text/limits';
import type { LayerChanges, PhotoProject, TextLayer } from '@/photo-text/project';
import { createId } from '@/utils/create-id';
import { usePhotoExport, type PhotoExport } from './use-photo-export';

/** Changes with the same `mergeKey` in a row are undone together. */
export type ChangeLayer = (id: string, changes: LayerChanges, mergeKey?: string) => void;

/** The text being typed. `id` is null for a new layer. */
type TextEntry = Pick<TextLayer, 'text' | 'font'> & { id: string | null };

type PhotoEditorViewModel = PhotoExport & {
  image: Size;
  layers: TextLayer[];
  selectedLayer: TextLayer | undefined;
  textEntry: TextEntry | undefined;
  canUndo: boolean;
  handleSelectLayer: (id: string | null) => void;
  handleChangeLayer: ChangeLayer;
  handleDuplicateLayer: (id: string) => void;
  handleBringToFront: (id: string) => void;
  handleDeleteLayer: (id: string) => void;
  handleUndo: () => void;
  handleAddText: () => void;
  handleEditText: (id: string) => void;
  handleSubmitText: (text: string) => void;
  handleCloseTextEntry: () => void;
};

function useAutosave(project: PhotoProject, layers: TextLayer[]): void {
  const store = useStore(PHOTO_PROJECT_STORE);
  const showToast = useToast();
  const savedLayersRef = useRef(layers);

  useEffect(() => {
    if (layers === savedLayersRef.current) return;
    try {
      store.saveProject({ ...project, layers });
      savedLayersRef.current = layers;
    } catch {
      showToast({ message: 'Couldn’t save your draft. Free up some space.', tone: 'danger' });
    }
  }, [store, showToast, project, layers]);
}

export function usePhotoEditorViewModel(project: PhotoProject): PhotoEditorViewModel {
  const showToast = useToast();
  const photoExport = usePhotoExport();
  const [state, dispatch] = useReducer(reduceEditorState, project, createEditorState);
  const [textEntry, setTextEntry] = useState<TextEntry>();
  const { image, layers, selectedId, undoStack } = state;
  const isAtLayerLimit = layers.length >= MAX_LAYER_COUNT;
  useAutosave(project, layers);

  // The memoized layers receive these two.
  const handleSelectLayer = useCallback((id: string | null) => dispatch({ type: 'select', id }), []);
  const handleChangeLayer = useCallback<ChangeLayer>(
    (id, changes, mergeKey) => dispatch({ type: 'change', id, changes, mergeKey }),
    [],
  );

  useBackButton(selectedId !== null && textEntry === undefined, () => handleSelectLayer(null));

  function explainLayerLimit(): void {
    showToast({
      message: `A picture holds up to ${MAX_LAYER_COUNT} texts. Delete one to add another.`,
      tone: 'info',
    });
  }

  function handleAddText(): void {
    if (isAtLayerLimit) explainLayerLimit();
    else setTextEntry({ id: null, text: '', font: layers.at(-1)?.font ?? 'nastaliq' });
  }

  function handleDuplicateLayer(id: string): void {
    if (isAtLayerLimit) explainLayerLimit();
    else dispatch({ type: 'duplicate', id, copyId: createId() });
  }

  function handleSubmitText(text: string): void {
    if (!textEntry) return;
    const { id, font } = textEntry;
    setTextEntry(undefined);
    if (id !== null) {
      handleChangeLayer(id, { text });
      return;
    }
    const [layer] = createLayers({
      text,
      font,
      backdrop: project,
      existingLayerCount: layers.length,
      createId,
    });
    dispatch({ type: 'add', layer });
  }

  return {
    ...photoExport,
    image,
    layers,
    selectedLayer: layers.find((layer) => layer.id === selectedId),
    textEntry,
    canUndo: undoStack.length > 0,
    handleSelectLayer,
    handleChangeLayer,
    handleDuplicateLayer,
    handleBringToFront: (id) => dispatch({ type: 'bringToFront', id }),
    handleDeleteLayer: (id) => dispatch({ type: 'delete', id }),
    handleUndo: () => dispatch({ type: 'undo' }),
    handleAddText,
    handleEditText: (id) => setTextEntry(layers.find((layer) => layer.id === id)),
    handleSubmitText,
    handleCloseTextEntry: () => setTextEntry(undefined),
  };
}
