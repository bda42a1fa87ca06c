import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listGeneratedCodes, type GeneratedCode } from '../../../database/generated-code-repository';
import { usePagedStorageQuery } from '../../../database/storage-queries';
import { FORMAT_NAMES } from '../../../domain/barcodes/barcode-format';
import { AppText } from '../../../ui/app-text';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { PagedList } from '../../../ui/paged-list';
import { Screen } from '../../../ui/screen';
import { StateView } from '../../../ui/state-view';
import { StoredImage } from '../../../ui/stored-image';
import { FIXED_COLORS, MAX_CONTROL_FONT_SCALE, SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

function CodeCard({ code }: { code: GeneratedCode }): ReactNode {
  return (
    <Touchable onPress={() => router.push(`/codes/${code.id}`)}>
      <Card style={styles.card}>
        <StoredImage aria-hidden path={code.pngPath} resizeMode="contain" style={styles.image} />
        <View style={styles.caption}>
          <AppText variant="secondary" isBold numberOfLines={1} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {code.label}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {FORMAT_NAMES[code.format]}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

export function MyCodesScreen(): ReactNode {
  const { t } = useTranslation();
  const codes = usePagedStorageQuery(['generatedCodes'], ['generatedCodes'], listGeneratedCodes);
  const generateAction = {
    label: t('barcodes.myCodes.generate'),
    icon: Plus,
    onPress: () => router.push('/codes/new'),
  };
  return (
    <Screen
      title={t('barcodes.myCodes.title')}
      isScrollable={false}
      footer={Boolean(codes.data?.length) && <Button {...generateAction} />}
    >
      <PagedList
        query={codes}
        columnCount={2}
        renderRow={(code) => <CodeCard code={code} />}
        emptyView={
          <StateView
            icon={QrCode}
            title={t('barcodes.myCodes.emptyTitle')}
            message={t('barcodes.myCodes.empty')}
            action={generateAction}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm },
  image: { width: '100%', height: 112, borderRadius: SPACING.sm, backgroundColor: FIXED_COLORS.white },
  caption: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
});
