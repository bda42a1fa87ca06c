import { useMutation } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import type { PageContent } from '../../domain/pages/page-content';
import type { PdfSource } from '../../domain/pdf/pdf-source';
import { useDependencies } from '../../platform/app-dependencies';
import { readBytes } from '../../platform/file-store';
import type { PdfPrinter } from '../../platform/pdf-printer';
import type { SharedFile } from '../../platform/share-service';
import type { ExportFormat } from './document-files';

const LETTER_PAPER_REGIONS = ['US', 'CA', 'MX', 'PH'];
const PAPER_SIZE = LETTER_PAPER_REGIONS.includes(getLocales()[0].regionCode ?? '')
  ? { width: 612, height: 792 }
  : { width: 595, height: 842 };

interface FileExportOptions<Page extends PageContent> {
  title: string;
  getPages: () => Page[] | Promise<Page[]>;
  createFile: (format: ExportFormat, source: PdfSource<Page>, pdfPrinter: PdfPrinter) => Promise<SharedFile>;
}

export interface FileExport {
  exportFile: (format: ExportFormat) => void;
  pendingFormat: ExportFormat | undefined;
  /** From 0 to 1. */
  completedFraction: number;
}

/** Creates a file from a document's pages and opens the share sheet with it. */
export function useFileExport<Page extends PageContent>({
  title,
  getPages,
  createFile,
}: FileExportOptions<Page>): FileExport {
  const { fileStore, pdfPrinter, shareService } = useDependencies();
  const [completedFraction, setCompletedFraction] = useState(0);
  const { mutate, isPending, variables } = useMutation({
    async mutationFn(format: ExportFormat) {
      setCompletedFraction(0);
      const pages = await getPages();
      const readImage = ({ imagePath }: Page, pageIndex: number): Promise<Uint8Array> => {
        setCompletedFraction((pageIndex + 1) / (pages.length + 1));
        return readBytes(fileStore.openFile(imagePath));
      };
      const file = await createFile(format, { title, pages, paperSize: PAPER_SIZE, readImage }, pdfPrinter);
      setCompletedFraction(1);
      await shareService.shareFile(file);
    },
  });
  return {
    completedFraction,
    pendingFormat: isPending ? variables : undefined,
    exportFile(format) {
      if (!isPending) mutate(format);
    },
  };
}
