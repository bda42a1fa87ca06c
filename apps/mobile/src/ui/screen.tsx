import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ComponentRef, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FixedBar } from './fixed-bar';
import { HeaderBar } from './header-bar';
import { IconButton } from './icon-button';
import { getMirrorStyle } from './layout-direction';
import { MAX_CONTENT_WIDTH, SPACING, useColors } from './theme';

interface ScreenProps {
  title: string;
  children: ReactNode;
  /** A tab has a large title and no back button, and its tab bar covers the bottom inset. */
  isTab?: boolean;
  headerActions?: ReactNode;
  /** Fixed content below the header, such as a search field. */
  toolbar?: ReactNode;
  /** Fixed content above the keyboard, for the primary button. */
  footer?: ReactNode;
  /** Pass false when `children` is a list or scrolls itself; it then gets no padding. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ComponentRef<typeof ScrollView>>;
}

/** Returns to the previous screen, or to the first tab after a deep link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Screen({
  title,
  children,
  isTab,
  headerActions,
  toolbar,
  footer,
  isScrollable = true,
  scrollViewRef,
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.background, paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <HeaderBar
          title={title}
          isLarge={isTab}
          navigationButton={
            !isTab && (
              <IconButton
                icon={ArrowLeft}
                label={t('common.back')}
                color="text"
                onPress={navigateBack}
                style={getMirrorStyle()}
              />
            )
          }
          actions={headerActions}
        />
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <FixedBar style={styles.footer}>{footer}</FixedBar> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  toolbar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm, gap: SPACING.sm },
  content: { flexGrow: 1, padding: SPACING.lg, paddingTop: SPACING.xs, gap: SPACING.md },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.sm },
});
