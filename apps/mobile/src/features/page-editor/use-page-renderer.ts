import { toBase64 } from '@exodus/bytes/base64.js';
import { useState } from 'react';
import { z } from 'zod';
import type { Page, ScannedPage } from '../../database/page-repository';
import { useSetting, type Setting } from '../../database/use-setting';
import {
  COLOR_FILTERS,
  type ColorFilter,
  type PageAdjustments,
  type RenderedPage,
} from '../../domain/pages/page-adjustments';
import { getImageCorners } from '../../domain/pages/page-geometry';
import { waitForDuration } from '../../domain/wait-for-duration';
import { useDependencies } from '../../platform/app-dependencies';
import { readBytes } from '../../platform/file-store';
import { prepareImage } from '../capture/prepare-image';
import { decodePhoto, findPageCorners, renderPage } from './render-page';
import { SkiaScope } from './skia-images';

/** A page that fills three quarters of the photo keeps its full resolution. */
const PHOTO_OPTIONS = { maxLongEdge: 3200, quality: 0.85 };
/** Lets the preview reach the screen before the full-size render competes for the JavaScript thread. */
const PAINT_DELAY_MS = 100;
const COLOR_FILTER_SETTING: Setting<ColorFilter> = {
  key: 'pageColorFilter',
  schema: z.enum(COLOR_FILTERS),
  defaultValue: 'enhanced',
};

interface PageRenderer {
  /** A small version of the page that is being rendered. */
  previewUri: string | undefined;
  /** Finds and flattens the page in a temporary image, with the filter that was chosen last. Deletes `uri`. */
  scanPhoto: (uri: string) => Promise<ScannedPage>;
  renderAdjustedPage: (page: Page, changes: Partial<PageAdjustments>) => Promise<RenderedPage>;
  clearPreview: () => void;
}

export function usePageRenderer(): PageRenderer {
  const { fileStore } = useDependencies();
  const [colorFilter, setColorFilter] = useSetting(COLOR_FILTER_SETTING);
  const [previewUri, setPreviewUri] = useState<string>();
  const showThumbnail = (jpeg: Uint8Array): Promise<void> => {
    setPreviewUri(`data:image/jpeg;base64,${toBase64(jpeg)}`);
    return waitForDuration(PAINT_DELAY_MS);
  };
  return {
    previewUri,
    clearPreview: () => setPreviewUri(undefined),
    scanPhoto: (uri) =>
      SkiaScope.run(async (scope) => {
        const photo = await prepareImage(fileStore, uri, PHOTO_OPTIONS);
        const decodedPhoto = decodePhoto(scope, photo.bytes);
        const corners = findPageCorners(scope, decodedPhoto) ?? getImageCorners(photo);
        return {
          photo,
          ...(await renderPage(scope, decodedPhoto, { corners, rotation: 0, colorFilter }, showThumbnail)),
        };
      }),
    renderAdjustedPage: (page, changes) =>
      SkiaScope.run(async (scope) => {
        if (changes.colorFilter) setColorFilter(changes.colorFilter);
        const decodedPhoto = decodePhoto(scope, await readBytes(fileStore.openFile(page.photoPath)));
        const adjustments = {
          corners: JSON.parse(page.corners),
          rotation: page.rotation,
          colorFilter: page.colorFilter,
        };
        return renderPage(scope, decodedPhoto, { ...adjustments, ...changes }, showThumbnail);
      }),
  };
}
