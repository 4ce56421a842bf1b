export type UrduFont = 'nastaliq' | 'naskh';

type UrduFontMetrics = {
  /** The name under which app.json embeds the font. Each has one weight, so never set `fontWeight`. */
  fontFamily: string;
  lineHeightEm: number;
  /** How far ink can extend past the text box, as in گھر and کھینچیں. Android clips it there. */
  overhangEm: number;
};

export const URDU_FONTS: Record<UrduFont, UrduFontMetrics> = {
  nastaliq: { fontFamily: 'NotoNastaliqUrdu-Regular', lineHeightEm: 2.5, overhangEm: 0.4 },
  naskh: { fontFamily: 'NotoNaskhArabic-Regular', lineHeightEm: 1.7, overhangEm: 0.1 },
};
