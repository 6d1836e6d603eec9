import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import {
  createStyleHook,
  fonts,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { AppText } from '../base/app-text.component';
import { Icon, type IconName } from '../base/icon.component';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** The label is then read by screen readers only. */
  isLabelHidden?: boolean;
  icon?: IconName;
  error?: string;
  hint?: string;
  /** Uses the code font and turns off every keyboard correction. */
  isCode?: boolean;
  /** Grows to show a value wider than the field. Return submits, and the value has no line breaks. */
  isWrapping?: boolean;
  /** Keeps the enclosing sheet above the keyboard. */
  isInSheet?: boolean;
  trailing?: ReactNode;
}

const codeInputProps: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  // Only iOS has this layout; Android shows its default keyboard.
  keyboardType: 'numbers-and-punctuation',
};

const wrappingInputProps: TextInputProps = {
  multiline: true,
  scrollEnabled: false,
  submitBehavior: 'blurAndSubmit',
};

export function TextField({
  label,
  isLabelHidden,
  icon,
  error,
  hint,
  isCode,
  isWrapping,
  isInSheet,
  trailing,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = isInSheet
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="fieldLabel" color="textSecondary">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} />
          </View>
        )}
        <Input
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={scheme}
          style={[
            styles.input,
            isWrapping && styles.wrapping,
            inputProps.multiline && styles.multiline,
            isCode && Boolean(inputProps.value) && styles.code,
          ]}
          onChangeText={text =>
            onChangeText?.(isWrapping ? text.replace(/[\r\n]+/g, ' ') : text)
          }
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...(isCode && codeInputProps)}
          {...(isWrapping && wrappingInputProps)}
          // With `submit`, the keyboard stays open while focus moves to the next field.
          {...(inputProps.returnKeyType === 'next' && {
            submitBehavior: 'submit',
          })}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        hint && (
          <AppText variant="secondary" color="textMuted">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText variant="secondary" color="danger" style={styles.errorText}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.focusBorder },
  invalid: { borderColor: colors.danger },
  icon: { marginLeft: spacing.lg, marginRight: -spacing.xs },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  // iOS aligns multiline text to the top, so one line and its padding must fill the box.
  wrapping: { paddingVertical: 14, lineHeight: 24 },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  code: { fontFamily: fonts.code, fontSize: 19 },
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  errorText: { flex: 1 },
}));
