import { toBase64 } from '@exodus/bytes/base64.js';
import type { SkImage } from '@shopify/react-native-skia';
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
import { getImageCorners, scaleCorners } from '../../domain/pages/page-geometry';
import { waitForDuration } from '../../domain/wait-for-duration';
import { useDependencies } from '../../platform/app-dependencies';
import { readBytes } from '../../platform/file-store';
import { prepareImage } from '../capture/prepare-image';
import { findPageCorners, REDUCED_PHOTO_LONG_EDGE, renderPage, renderPreview, type PagePreview } from './render-page';
import { getImageSize, SkiaScope } from './skia-images';

/** A page that fills three quarters of the photo keeps its full resolution. */
const PHOTO_OPTIONS = { maxLongEdge: 3200, quality: 0.85 };
const REDUCED_PHOTO_OPTIONS = { maxLongEdge: REDUCED_PHOTO_LONG_EDGE, quality: 0.9 };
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
  /** Finds and flattens the page in a temporary image, with the filter that was chosen last. */
  scanPhoto: (uri: string) => Promise<ScannedPage>;
  renderAdjustedPage: (page: Page, changes: Partial<PageAdjustments>) => Promise<RenderedPage>;
  clearPreview: () => void;
}

export function usePageRenderer(): PageRenderer {
  const { fileStore } = useDependencies();
  const [colorFilter, setColorFilter] = useSetting(COLOR_FILTER_SETTING);
  const [previewUri, setPreviewUri] = useState<string>();
  async function showPreview(
    scope: SkiaScope,
    reducedPhoto: SkImage,
    adjustments: PageAdjustments,
  ): Promise<PagePreview> {
    const preview = await renderPreview(scope, reducedPhoto, adjustments);
    setPreviewUri(`data:image/jpeg;base64,${toBase64(preview.jpeg)}`);
    await waitForDuration(PAINT_DELAY_MS);
    return preview;
  }
  return {
    previewUri,
    clearPreview: () => setPreviewUri(undefined),
    scanPhoto: (uri) =>
      SkiaScope.run(async (scope) => {
        // The platform's loader downsamples while it decodes, so the preview waits for no full-size image.
        const reducedFile = await prepareImage(fileStore, uri, REDUCED_PHOTO_OPTIONS);
        const reducedPhoto = scope.decodeImage(reducedFile.bytes);
        const reducedCorners = findPageCorners(scope, reducedPhoto) ?? getImageCorners(reducedFile);
        const adjustments = { corners: reducedCorners, rotation: 0, colorFilter };
        const preview = await showPreview(scope, reducedPhoto, adjustments);
        const photo = await prepareImage(fileStore, uri, PHOTO_OPTIONS);
        const corners = scaleCorners(reducedCorners, reducedFile, photo);
        return {
          photo,
          ...(await renderPage(scope, scope.decodeImage(photo.bytes), { ...adjustments, corners }, preview)),
        };
      }),
    renderAdjustedPage: (page, changes) =>
      SkiaScope.run(async (scope) => {
        if (changes.colorFilter) setColorFilter(changes.colorFilter);
        const adjustments: PageAdjustments = {
          corners: JSON.parse(page.corners),
          rotation: page.rotation,
          colorFilter: page.colorFilter,
          ...changes,
        };
        const photo = scope.decodeImage(await readBytes(fileStore.openFile(page.photoPath)));
        const reducedPhoto = scope.resizeImage(photo, REDUCED_PHOTO_LONG_EDGE);
        const corners = scaleCorners(adjustments.corners, getImageSize(photo), getImageSize(reducedPhoto));
        return renderPage(
          scope,
          photo,
          adjustments,
          await showPreview(scope, reducedPhoto, { ...adjustments, corners }),
        );
      }),
  };
}
