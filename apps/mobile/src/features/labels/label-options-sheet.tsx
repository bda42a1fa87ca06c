import { useMutation } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import type { PriceItem } from '../../database/price-item-repository';
import { useSetting, type Setting } from '../../database/use-setting';
import { createFileName } from '../../domain/file-name';
import { countLabelsPerSheet, getPageSizeInPoints, LABEL_LAYOUTS } from '../../domain/labels/label-layouts';
import { LabelTooSmallError, MAX_LABEL_COUNT, renderLabelSheetHtml } from '../../domain/labels/label-sheet-html';
import { getErrorMessage } from '../../i18n/error-message';
import { formatNumber } from '../../i18n/formatting';
import { useDependencies } from '../../platform/app-dependencies';
import { AppText } from '../../ui/app-text';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Divider } from '../../ui/card';
import { ChoiceRow } from '../../ui/choice-row';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Stepper } from '../../ui/stepper';
import { MAX_CONTROL_FONT_SCALE, SPACING } from '../../ui/theme';
import { formatPrice } from '../prices/price-formatting';

const LETTER_PAPER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO'];
const LABEL_LAYOUT_SETTING: Setting<string> = {
  key: 'labelLayout',
  schema: z.enum(LABEL_LAYOUTS.map(({ id }) => id)),
  defaultValue: LETTER_PAPER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? '5160' : 'L7160',
};

export function LabelOptionsSheet({ items, onClose }: { items: PriceItem[]; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { pdfPrinter, shareService } = useDependencies();
  const [layoutId, setLayoutId] = useSetting(LABEL_LAYOUT_SETTING);
  const [copyCount, setCopyCount] = useState(1);
  const [requestedSkipCount, setRequestedSkipCount] = useState(0);
  const layout = LABEL_LAYOUTS.find(({ id }) => id === layoutId)!;
  const labelsPerSheet = countLabelsPerSheet(layout);
  const skippedLabelCount = Math.min(requestedSkipCount, labelsPerSheet - 1);
  const labelCount = items.length * copyCount;
  const isOverLimit = labelCount > MAX_LABEL_COUNT;

  const { mutate, isPending, error, reset } = useMutation({
    async mutationFn() {
      const title = t('prices.labels.shortcut');
      const labels = items.map((item) => ({ ...item, priceText: formatPrice(item) }));
      const html = renderLabelSheetHtml(title, labels, { layout, copyCount, skippedLabelCount });
      const content = await pdfPrinter.printHtml(html, getPageSizeInPoints(layout));
      await shareService.shareFile({ fileName: createFileName(title, 'pdf'), mimeType: 'application/pdf', content });
    },
    meta: { hasInlineError: true },
  });

  return (
    <Sheet
      title={t('prices.labels.sheetTitle')}
      onClose={onClose}
      footer={
        <>
          {error && (
            <Banner
              tone="danger"
              message={
                error instanceof LabelTooSmallError
                  ? t('prices.labels.codeTooLong', { name: error.itemName })
                  : getErrorMessage(error)
              }
            />
          )}
          <AppText
            variant="secondary"
            color={isOverLimit ? 'danger' : 'textSecondary'}
            isCentered
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {isOverLimit
              ? t('prices.labels.tooMany', { limit: formatNumber(MAX_LABEL_COUNT) })
              : t('prices.labels.sheetCount', { count: Math.ceil((labelCount + skippedLabelCount) / labelsPerSheet) })}
          </AppText>
          <Button
            icon={Share2}
            label={t('prices.labels.share')}
            isLoading={isPending}
            isDisabled={isOverLimit}
            onPress={() => mutate()}
          />
        </>
      }
    >
      <View style={styles.rows}>
        <ListRow
          title={t('prices.labels.copies')}
          accessory={<Stepper label={t('prices.labels.copies')} value={copyCount} min={1} onChange={setCopyCount} />}
        />
        <ListRow
          title={t('prices.labels.skip')}
          accessory={
            <Stepper
              label={t('prices.labels.skip')}
              value={skippedLabelCount}
              min={0}
              max={labelsPerSheet - 1}
              onChange={setRequestedSkipCount}
            />
          }
        />
        <Divider />
        {LABEL_LAYOUTS.map((option) => (
          <ChoiceRow
            key={option.id}
            role="radio"
            title={t(`prices.labels.paper.${option.paper}`, { labelCount: formatNumber(countLabelsPerSheet(option)) })}
            subtitle={t('prices.labels.size', {
              width: formatNumber(Number(option.width.toFixed(1))),
              height: formatNumber(option.height),
              product: option.id,
            })}
            isChecked={option === layout}
            onPress={() => {
              if (error) reset();
              setLayoutId(option.id);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACING.lg } });
