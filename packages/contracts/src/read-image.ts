import { z } from 'zod';
import { languageCodeSchema } from './languages.ts';
import { translationWarningSchema } from './translate.ts';

export const readImageRequestSchema = z.object({
  mimeType: z.string().max(100).describe('image/jpeg, image/png or image/webp'),
  data: z.string().min(1).describe('The image file in base64'),
  target: languageCodeSchema.optional(),
  source: languageCodeSchema.optional(),
});

const pointSchema = z.tuple([z.number(), z.number()]);
const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);

const textLineSchema = z.object({
  text: z.string(),
  confidence: z.number().describe('From 0 to 1'),
  cornerPoints: z
    .tuple([pointSchema, pointSchema, pointSchema, pointSchema])
    .describe("Four [x, y] pixel points, clockwise from the text's top left"),
});

export const textBlockSchema = z.object({
  text: z.string(),
  translation: z.string().optional(),
  warnings: z.array(translationWarningSchema).optional(),
  textColor: colorSchema,
  backgroundColor: colorSchema,
  lines: z.array(textLineSchema),
});

export const readImageResponseSchema = z.object({
  detected: z.string(),
  text: z.string(),
  width: z.number().optional(),
  height: z.number().optional(),
  textBlocks: z.array(textBlockSchema).optional(),
  translation: z.string().optional(),
});

export type Point = z.infer<typeof pointSchema>;
export type TextLine = z.infer<typeof textLineSchema>;
export type CornerPoints = TextLine['cornerPoints'];
export type TextBlock = z.infer<typeof textBlockSchema>;
export type ReadImageRequest = z.infer<typeof readImageRequestSchema>;
export type ReadImageResponse = z.infer<typeof readImageResponseSchema>;
