import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ChoiceRow } from './choice-row';
import { Sheet } from './sheet';
import { SPACING } from './theme';

interface ChoiceSheetProps<T> {
  title: string;
  options: readonly { value: T; title: string; subtitle?: string }[];
  value: T;
  onChange: (value: T) => void;
  onClose: () => void;
  /** Fixed content above the list, such as a search field. */
  toolbar?: ReactNode;
  emptyView?: ReactElement;
}

/** A single choice from a long list. It closes once an option is chosen. */
export function ChoiceSheet<T>({
  title,
  options,
  value,
  onChange,
  onClose,
  toolbar,
  emptyView,
}: ChoiceSheetProps<T>): ReactNode {
  return (
    <Sheet isFullHeight title={title} onClose={onClose}>
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <FlatList
        data={options}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={emptyView}
        renderItem={({ item: option }) => (
          <ChoiceRow
            role="radio"
            title={option.title}
            subtitle={option.subtitle}
            isChecked={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ toolbar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm } });
