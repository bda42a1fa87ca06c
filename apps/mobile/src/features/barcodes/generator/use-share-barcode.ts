import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Barcode } from '../../../domain/barcodes/barcode-format';
import { createFileName } from '../../../domain/file-name';
import { useDependencies } from '../../../platform/app-dependencies';
import { renderBarcodePng } from './render-barcode-png';

export function useShareBarcode(): UseMutationResult<void, Error, Barcode & { label: string }> {
  const { shareService } = useDependencies();
  return useMutation({
    mutationFn: async (code) =>
      shareService.shareFile({
        fileName: createFileName(code.label, 'png'),
        mimeType: 'image/png',
        content: await renderBarcodePng(code),
      }),
  });
}
