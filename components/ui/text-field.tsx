import { useContext, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import { useThemeColors } from '@/lib/theme/useThemeColors';

import { FocusedFieldContext } from './form-scroll-view';
import { Text } from './text';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Drawn before the label, such as an icon. */
  labelLeading?: ReactNode;
  /** Shown under the field while there is no `error`. */
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  labelLeading,
  hint,
  error,
  className,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef<View>(null);
  const focusedFieldRef = useContext(FocusedFieldContext);
  useAnnouncement(error);
  return (
    <View ref={fieldRef} className="gap-2">
      <View aria-hidden className="flex-row items-center gap-1.5">
        {labelLeading}
        <Text variant="overline" className="shrink">
          {label}
        </Text>
      </View>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.mutedForeground}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={1.7}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={mergeClasses(
          'min-h-[52px] rounded-[14px] border border-border bg-card px-3.5 py-3 font-normal text-[16px] text-foreground',
          props.multiline && 'min-h-24',
          isFocused && 'border-accent',
          error && 'border-destructive',
          className,
        )}
        onFocus={(event) => {
          setIsFocused(true);
          focusedFieldRef.current = fieldRef.current;
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          if (focusedFieldRef.current === fieldRef.current) focusedFieldRef.current = null;
          onBlur?.(event);
        }}
        {...props}
      />
      {error ? (
        <Text role="alert" variant="caption" className="text-destructive">
          {error}
        </Text>
      ) : (
        hint !== undefined && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Fields that are validated again when this one changes. */
  dependentFields?: FieldPath<Values>[];
}

/** A `TextField` whose value and error come from a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  dependentFields,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { deps: dependentFields } });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
