import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { AppText } from './app-text';
import { RADIUS, SPACING, useColors, type ColorName } from './theme';

export function Card({ color = 'surface', style, ...props }: ViewProps & { color?: ColorName }): ReactNode {
  const colors = useColors();
  return <View {...props} style={[styles.card, { backgroundColor: colors[color] }, style]} />;
}

export function Divider(): ReactNode {
  return <View style={[styles.divider, { backgroundColor: useColors().border }]} />;
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" aria-level={2} variant="secondary" color="textSecondary" isBold style={styles.sectionTitle}>
      {children}
    </AppText>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <Card style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.sm, overflow: 'hidden' },
  divider: { height: StyleSheet.hairlineWidth, marginStart: SPACING.lg },
  section: { gap: SPACING.sm },
  sectionTitle: { marginTop: SPACING.sm, marginHorizontal: SPACING.xs },
  group: { padding: 0, gap: 0 },
});
