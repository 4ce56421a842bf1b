import type { ReactElement } from 'react';
import { SwitchRow } from '@/components/SwitchRow';
import type { Size } from '@/photo-text/geometry';
import { OPACITY_PERCENT_RANGE, STROKE_WIDTH_RANGE } from '@/photo-text/limits';
import { getContrastingColor } from '@/photo-text/palette';
import type { LayerChanges, TextLayer } from '@/photo-text/project';
import { convertLevelToSize, convertSizeToLevel, SIZE_LEVEL_RANGE } from '@/photo-text/size-level';
import { getSizeRange } from '@/photo-text/text-fitting';
import { AlignmentPicker } from '../AlignmentPicker';
import { ColorPicker } from '../ColorPicker';
import { FontPicker } from '../FontPicker';
import { SliderRow } from '../SliderRow';

type ControlsProps = {
  layer: TextLayer;
  image: Size;
  onChange: (changes: LayerChanges, mergeKey?: string) => void;
};

export function FontControls({ layer, image, onChange }: ControlsProps): ReactElement {
  const sizeRange = getSizeRange(layer, image);

  return (
    <>
      <FontPicker value={layer.font} onChange={(font) => onChange({ font })} />
      <SliderRow
        label="Size"
        range={SIZE_LEVEL_RANGE}
        value={convertSizeToLevel(layer.sizePt, sizeRange)}
        onChange={(level) => onChange({ sizePt: convertLevelToSize(level, sizeRange) }, 'size')}
      />
      <AlignmentPicker value={layer.alignment} onChange={(alignment) => onChange({ alignment })} />
    </>
  );
}

export function ColorControls({ layer, onChange }: ControlsProps): ReactElement {
  return (
    <>
      <ColorPicker label="Text colour" value={layer.color} onChange={(color) => onChange({ color })} />
      <SliderRow
        label="Opacity"
        unit="%"
        range={OPACITY_PERCENT_RANGE}
        value={Math.round(layer.opacity * 100)}
        onChange={(percent) => onChange({ opacity: percent / 100 }, 'opacity')}
      />
      <SwitchRow title="Shadow" value={layer.shadow} onValueChange={(shadow) => onChange({ shadow })} />
    </>
  );
}

export function StrokeControls({ layer, onChange }: ControlsProps): ReactElement {
  function handleWidthChange(strokeWidth: number): void {
    onChange({ strokeWidth, strokeColor: layer.strokeColor ?? getContrastingColor(layer.color) }, 'stroke');
  }

  return (
    <>
      <ColorPicker
        label="Stroke colour"
        value={layer.strokeColor}
        onChange={(strokeColor) => onChange({ strokeColor })}
        onClear={() => onChange({ strokeColor: null })}
      />
      <SliderRow
        label="Width"
        range={STROKE_WIDTH_RANGE}
        value={layer.strokeWidth}
        onChange={handleWidthChange}
      />
    </>
  );
}
