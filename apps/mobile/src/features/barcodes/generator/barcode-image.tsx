import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Path, Text } from 'react-native-svg';
import { selectErrorCorrectionLevel } from '../../../domain/barcodes/barcode-content';
import { FORMAT_NAMES, type Barcode } from '../../../domain/barcodes/barcode-format';
import { computeBarcodeImageLayout } from '../../../domain/barcodes/barcode-image-layout';
import { FIXED_COLORS, RADIUS } from '../../../ui/theme';

const CAPTION_FONT_FAMILY = Platform.select({ ios: 'Menlo', default: 'monospace' });
/** The rest of the height is the quiet zone. */
const QR_SIZE_RATIO = 0.76;

function LinearBarcode(barcode: Barcode): ReactNode {
  const { width, height, path, pathOffsetY, pathScaleY, caption } = computeBarcodeImageLayout(barcode);
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <Path d={path} transform={`translate(0 ${pathOffsetY}) scale(1 ${pathScaleY})`} fill={FIXED_COLORS.black} />
      {caption && (
        <Text
          x={width / 2}
          y={caption.y}
          textAnchor="middle"
          fontSize={caption.fontSize}
          fontFamily={CAPTION_FONT_FAMILY}
          fill={FIXED_COLORS.black}
        >
          {caption.text}
        </Text>
      )}
    </Svg>
  );
}

/** Draws a barcode black on white in both themes. */
export const BarcodeImage = memo(function BarcodeImage({
  format,
  content,
  height,
}: Barcode & { height: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('barcodes.imageLabel', { format: FORMAT_NAMES[format], content })}
      style={[styles.paper, { height }]}
    >
      {format === 'qr' ? (
        <QRCode value={content} ecl={selectErrorCorrectionLevel(content)} size={height * QR_SIZE_RATIO} />
      ) : (
        <LinearBarcode format={format} content={content} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  paper: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.white,
  },
});
