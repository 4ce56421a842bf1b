import { z } from 'zod';
import { isValidLayerText, MAX_IMAGE_EDGE_PX, MAX_LAYER_COUNT } from './limits';

const colorSchema = z.string().regex(/^#[0-9A-F]{6}$/i);
const imageEdgeSchema = z.int().positive().max(MAX_IMAGE_EDGE_PX);

const textLayerSchema = z.object({
  id: z.string(),
  text: z.string().refine(isValidLayerText),
  font: z.enum(['nastaliq', 'naskh']),
  /** The font size in image pixels. */
  sizePt: z.number().positive(),
  /** The estimated width at which a line wraps. */
  wrapWidthEm: z.number().positive(),
  alignment: z.enum(['left', 'center', 'right']),
  color: colorSchema,
  /** Null for no stroke. */
  strokeColor: colorSchema.nullable(),
  /** A percentage of the font size, so that the stroke is resized with its layer. */
  strokeWidth: z.number().nonnegative(),
  shadow: z.boolean(),
  opacity: z.number().min(0).max(1),
  /** The layer's centre in image pixels. */
  x: z.number(),
  y: z.number(),
  rotationDeg: z.number(),
});

export const photoProjectSchema = z.object({
  id: z.string(),
  /** A file name in the drafts directory, whose path changes when iOS updates the app. Null for no photo. */
  sourceUri: z.string().nullable(),
  thumbnailUri: z.string().nullable(),
  /** The top and bottom colours of a background. Null for a photo. */
  backgroundColors: z.tuple([colorSchema, colorSchema]).nullable(),
  width: imageEdgeSchema,
  height: imageEdgeSchema,
  /** Ordered from back to front. */
  layers: z.array(textLayerSchema).max(MAX_LAYER_COUNT),
  updatedAt: z.iso.datetime(),
});

export type TextLayer = z.infer<typeof textLayerSchema>;
export type PhotoProject = z.infer<typeof photoProjectSchema>;
/** What the layers are drawn on. */
export type Backdrop = Omit<PhotoProject, 'id' | 'layers' | 'updatedAt'>;
export type LayerChanges = Partial<Omit<TextLayer, 'id' | 'wrapWidthEm'>>;
