import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import Languages from 'lucide-react-native/icons/languages';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/app-text';
import { RADIUS, SPACING, useColors } from '../ui/theme';
import { Touchable } from '../ui/touchable';

const TABS = [
  { name: 'index', path: '/', labelKey: 'tabs.translate', Icon: Languages },
  { name: 'camera', path: '/camera', labelKey: 'tabs.camera', Icon: Camera },
  { name: 'barcodes', path: '/barcodes', labelKey: 'tabs.barcodes', Icon: ScanBarcode },
  { name: 'documents', path: '/documents', labelKey: 'tabs.documents', Icon: FileText },
  { name: 'more', path: '/more', labelKey: 'tabs.more', Icon: Ellipsis },
] as const;

function TabBar({ state, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      {TABS.map(({ name, path, labelKey, Icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => router.navigate(path)}
            style={styles.tab}
          >
            <View style={[styles.indicator, { backgroundColor: colors[isSelected ? 'accentSurface' : 'surface'] }]}>
              <Icon size={22} color={colors[color]} />
            </View>
            <AppText
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.xs, borderTopWidth: StyleSheet.hairlineWidth },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.sm - 2,
  },
  indicator: { width: 52, height: 30, borderRadius: RADIUS.card, alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
});
