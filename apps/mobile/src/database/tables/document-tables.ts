import type { Generated } from 'kysely';
import type { ServiceErrorKind } from '../../api/service-error';
import type { ColorFilter } from '../../domain/pages/page-adjustments';

export interface DocumentTables {
  documents: {
    id: Generated<string>;
    title: string;
    /** The folded title. */
    searchText: Generated<string>;
    pageCount: Generated<number>;
    status: 'capturing' | 'reading' | 'ready' | 'partial';
    createdAt: Generated<string>;
    updatedAt: Generated<string>;
  };
  pages: {
    id: Generated<string>;
    documentId: string;
    index: number;
    ocrStatus: Generated<'pending' | 'done' | 'failed'>;
    /** Null for a failure on the device. */
    ocrError: ServiceErrorKind | null;
    /** The flattened, filtered page, of `width` by `height` pixels. */
    imagePath: string;
    thumbnailPath: string;
    width: number;
    height: number;
    /** The uncropped photo, from which every adjustment is rendered. */
    photoPath: string;
    photoWidth: number;
    photoHeight: number;
    /** JSON: `CornerPoints` in photo pixels. */
    corners: string;
    rotation: number;
    colorFilter: ColorFilter;
    detectedLang: string | null;
    isTextEdited: Generated<number>;
    searchText: Generated<string>;
    text: Generated<string>;
    /** A JSON array of `TextBlock` as recognized, in page image pixels. */
    textBlocks: Generated<string>;
  };
  paragraphTranslations: {
    id: Generated<string>;
    pageId: string;
    targetLang: string;
    /** A JSON array of `ResultWarning`. */
    warnings: Generated<string>;
    sourceText: string;
    resultText: string;
  };
}
