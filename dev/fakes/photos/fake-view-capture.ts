import type { Size } from '@/photo-text/geometry';

/**
 * react-native-web shows an `Image` as a CSS background beside a hidden `img`. html2canvas draws that
 * at CSS resolution, and clips it if it is translucent and transformed. A canvas has neither fault.
 */
function replaceImageWithCanvas(image: HTMLImageElement): void {
  const container = image.parentElement;
  const canvas = Object.assign(document.createElement('canvas'), {
    width: image.naturalWidth,
    height: image.naturalHeight,
  });
  const context = canvas.getContext('2d');
  if (!container || !context) return;
  context.globalAlpha = Number(getComputedStyle(container).opacity);
  context.drawImage(image, 0, 0);
  canvas.style.cssText = 'width: 100%; height: 100%';
  container.style.opacity = '1';
  container.replaceChildren(canvas);
}

/** view-shot's browser build also uses html2canvas, but it paints a transparent view on white. */
export async function captureView(view: unknown, { width, height }: Size): Promise<string> {
  if (!(view instanceof HTMLElement)) throw new TypeError('view must be an HTMLElement.');
  const { default: html2canvas } = await import('html2canvas-pro');
  const canvas = await html2canvas(view, {
    canvas: Object.assign(document.createElement('canvas'), { width, height }),
    backgroundColor: null,
    logging: false,
    onclone: (_, clonedView) => clonedView.querySelectorAll('img').forEach(replaceImageWithCanvas),
    // html2canvas would otherwise clone the whole app for each capture.
    ignoreElements: (element) =>
      document.body.contains(element) && !element.contains(view) && !view.contains(element),
  });
  return canvas.toDataURL('image/png');
}
