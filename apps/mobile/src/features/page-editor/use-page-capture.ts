import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_TABLES, finishCaptures, MAX_PAGE_COUNT } from '../../database/document-repository';
import { addPage, retakePage, type Page } from '../../database/page-repository';
import { invalidateTables, useStorage } from '../../database/storage-queries';
import { formatDate } from '../../i18n/formatting';
import { showToast } from '../../ui/toast';
import { usePages, useReloadPages } from './page-queries';
import { usePageRenderer } from './use-page-renderer';

/** Returns at most `maxCount` temporary image URIs. */
type PhotoSource = (maxCount: number) => Promise<string[]>;
type CaptureView = { name: 'camera'; retakePageId?: string } | { name: 'review'; pageIndex: number };

/** A photo that is being stored. */
export interface ScanPreview {
  uri: string;
  /** Includes the chosen photos that follow it. */
  finalPageCount: number;
}

interface PageCapture {
  pages: Page[];
  view: CaptureView;
  setView: (view: CaptureView) => void;
  scanPreview: ScanPreview | undefined;
  isBusy: boolean;
  addPhotos: (source: PhotoSource) => void;
}

/** Stores each photo as a page as soon as it is taken. Reading starts when the screen closes, in whichever way. */
export function usePageCapture(parameters: { documentId?: string; retakePageId?: string }): PageCapture {
  const { t } = useTranslation();
  const storage = useStorage();
  const queryClient = useQueryClient();
  const renderer = usePageRenderer();
  const reloadPages = useReloadPages();
  const [documentId, setDocumentId] = useState(parameters.documentId);
  const [view, setView] = useState<CaptureView>({ name: 'camera', retakePageId: parameters.retakePageId });
  const [scanPosition, setScanPosition] = useState({ pageIndex: 0, finalPageCount: 0 });
  const isClosedRef = useRef(false);
  const pages = usePages(documentId).data ?? [];

  async function storePhotos(source: PhotoSource): Promise<void> {
    const replacedPage = pages.find(({ id }) => view.name === 'camera' && id === view.retakePageId);
    const maxCount = replacedPage ? 1 : MAX_PAGE_COUNT - pages.length;
    const uris = await source(maxCount);
    const addedCount = replacedPage ? 0 : Math.min(uris.length, maxCount);
    const title = t('documents.defaultTitle', { date: formatDate(new Date().toISOString()) });
    let [id, pageIndex, failureCount] = [documentId, replacedPage?.index ?? pages.length, 0];
    try {
      for (const uri of uris.slice(0, maxCount)) {
        setScanPosition({ pageIndex, finalPageCount: pages.length + addedCount - failureCount });
        const scan = await renderer.scanPhoto(uri).catch(() => void failureCount++);
        if (!scan) continue;
        const page = await (replacedPage
          ? retakePage(storage, replacedPage.id, scan)
          : addPage(storage, { id, title }, scan));
        [id, pageIndex] = [page.documentId, page.index + 1];
        await reloadPages(id);
        setDocumentId(id);
        setView({ name: 'review', pageIndex: page.index });
      }
    } finally {
      renderer.clearPreview();
      // A page that was stored after the screen closed has reopened the capture.
      if (isClosedRef.current) await finishCaptures(storage);
      await Promise.allSettled(uris.map((uri) => storage.fileStore.deleteTemporaryFile(uri)));
    }
    if (failureCount > 0) showToast(t('pageEditor.unreadablePhotos', { count: failureCount }));
    else if (uris.length > maxCount && !replacedPage)
      showToast(t('pageEditor.photosOverLimit', { limit: MAX_PAGE_COUNT }));
  }

  const onSettled = (): void => void invalidateTables(queryClient, DOCUMENT_TABLES);
  const { mutate: addPhotos, isPending } = useMutation({ mutationFn: storePhotos, onSettled });
  const { mutate: finishCapture } = useMutation({ mutationFn: () => finishCaptures(storage), onSettled });
  useEffect(() => {
    isClosedRef.current = false;
    return () => {
      isClosedRef.current = true;
      finishCapture();
    };
  }, [finishCapture]);

  const getVisibleView = (): CaptureView => {
    if (renderer.previewUri) return { name: 'review', pageIndex: scanPosition.pageIndex };
    if (view.name === 'camera') return view;
    return pages.length > 0 ? { ...view, pageIndex: Math.min(view.pageIndex, pages.length - 1) } : { name: 'camera' };
  };
  const scanPreview = renderer.previewUri ? { ...scanPosition, uri: renderer.previewUri } : undefined;
  return { pages, view: getVisibleView(), setView, scanPreview, isBusy: isPending, addPhotos };
}
