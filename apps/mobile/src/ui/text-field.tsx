import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { AppText } from './app-text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY, useColors } from './theme';

/** A themed input with no frame or label. */
export function PlainTextInput({ style, ...props }: TextInputProps & { 'aria-label': string }): ReactNode {
  const colors = useColors();
  const followsTextDirection = props.multiline && props.value !== '';
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      {...props}
      style={[
        styles.plain,
        props.multiline && styles.multiline,
        !followsTextDirection && styles.startAligned,
        { color: colors.text },
        style,
        // An Android input resolves `start` and `end` against the direction of its text, not of the layout.
        followsTextDirection && Platform.OS === 'android' && styles.startAligned,
      ]}
    />
  );
}

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** A control inside the frame, after the text. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  accessory,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = colors[error ? 'danger' : isFocused ? 'accent' : 'fieldBorder'];
  return (
    <View style={styles.field}>
      <AppText variant="secondary" color="textSecondary" isBold>
        {label}
      </AppText>
      <View
        style={[
          styles.frame,
          { borderColor, backgroundColor: colors.surface },
          isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        <PlainTextInput
          {...props}
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multilineInput, style]}
        />
        {accessory}
      </View>
      {error ? (
        <AppText role="alert" variant="secondary" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  plain: { fontSize: TYPOGRAPHY.body.fontSize, minWidth: 0, outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { lineHeight: TYPOGRAPHY.body.lineHeight, textAlignVertical: 'top' },
  startAligned: { textAlign: 'start' },
  field: { gap: SPACING.xs + 2 },
  frame: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.field },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: SPACING.md },
  multilineInput: { minHeight: 120 },
});
