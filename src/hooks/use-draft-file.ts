import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/services-context';

type DraftFile = { uri: string | null; isMissing: boolean };

const UNRESOLVED_FILE: DraftFile = { uri: null, isMissing: false };

/** Resolves a file name of a photo project. `uri` is null while resolving and for a null `fileName`. */
export function useDraftFile(fileName: string | null): DraftFile {
  const { files } = useServices().photos;
  const [file, setFile] = useState<DraftFile & { fileName: string }>();

  useEffect(() => {
    if (fileName === null) return;
    void files.getFileUri(fileName).then((uri) => setFile({ fileName, uri, isMissing: uri === null }));
  }, [files, fileName]);

  return file?.fileName === fileName ? file : UNRESOLVED_FILE;
}
