import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { PixelRatio, type LayoutChangeEvent, type ViewInstance } from 'react-native';
import { useServices } from '@/contexts/services-context';
import type { Size } from '@/photo-text/geometry';

/** `size` is the captured view's size in dp. */
export type Capture = { uri: string; size: Size };

export type CaptureCallbacks = { onCapture: (capture: Capture) => void; onError: () => void };

type ViewCaptureOptions = CaptureCallbacks & {
  /** False while an image in the view is loading. */
  isReady: boolean;
  /** Defaults to the view's measured size. */
  pixelSize?: Size;
};

type CapturedViewProps = {
  ref: RefObject<ViewInstance | null>;
  collapsable: false;
  onLayout: (event: LayoutChangeEvent) => void;
};

function waitForFrame(): Promise<number> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

function convertToPixels({ width, height }: Size): Size {
  return {
    width: PixelRatio.getPixelSizeForLayoutSize(width),
    height: PixelRatio.getPixelSizeForLayoutSize(height),
  };
}

/** Captures the view that receives the returned props, once, when it is laid out and ready. */
export function useViewCapture({
  isReady,
  pixelSize,
  onCapture,
  onError,
}: ViewCaptureOptions): CapturedViewProps {
  const { exporter } = useServices().photos;
  const ref = useRef<ViewInstance>(null);
  const [size, setSize] = useState<Size>();

  const captureView = useEffectEvent(async (viewSize: Size) => {
    // `onLayout` can fire before the UI thread has mounted and drawn the view.
    await waitForFrame();
    await waitForFrame();
    if (!ref.current) return;
    const uri = await exporter
      .captureView(ref.current, pixelSize ?? convertToPixels(viewSize))
      .catch(() => null);
    // Leaving the editor cancels the export.
    if (!ref.current) return;
    if (uri === null) onError();
    else onCapture({ uri, size: viewSize });
  });

  useEffect(() => {
    if (isReady && size) void captureView(size);
  }, [isReady, size]);

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    setSize((firstSize) => firstSize ?? { width, height });
  }

  return { ref, collapsable: false, onLayout: handleLayout };
}
