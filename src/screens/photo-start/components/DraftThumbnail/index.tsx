import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { PhotoBackdrop } from '@/components/PhotoBackdrop';
import { StaticLayer } from '@/components/StaticLayer';
import { useDraftFile } from '@/hooks/use-draft-file';
import type { PhotoProject } from '@/photo-text/project';

type DraftThumbnailProps = { draft: PhotoProject; size: number };

/** The central square of a draft. It is drawn from the layers, so it is never out of date. */
export const DraftThumbnail = memo(function DraftThumbnail({
  draft,
  size,
}: DraftThumbnailProps): ReactElement {
  const { uri } = useDraftFile(draft.thumbnailUri);
  const scale = size / Math.min(draft.width, draft.height);

  return (
    <View
      className="items-center justify-center overflow-hidden bg-divider"
      style={{ width: size, height: size }}
    >
      <View style={{ width: draft.width * scale, height: draft.height * scale }}>
        <PhotoBackdrop backgroundColors={draft.backgroundColors} photoUri={uri} />
        {draft.layers.map((layer) => (
          <StaticLayer key={layer.id} layer={layer} scale={scale} />
        ))}
      </View>
    </View>
  );
});
