import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Text, TextInput, type TextInputProps, View } from 'react-native';
import { SectionLabel } from '@/components/SectionLabel';
import { useActiveColorScheme, usePalette } from '@/theme/ThemeProvider';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Shows a counter. The form's schema enforces the limit, so pasted text is never cut. */
  lengthLimit?: number;
}

/** A labelled text input bound to a react-hook-form field, with its error below. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  lengthLimit,
  className,
  ...inputProps
}: FormTextFieldProps<Values, Output>) {
  const palette = usePalette();
  const colorScheme = useActiveColorScheme();
  const { field, fieldState } = useController({ control, name });
  const text: string = field.value ?? '';
  const errorMessage = fieldState.error?.message;

  return (
    <View>
      <SectionLabel label={label} />
      <TextInput
        ref={field.ref}
        aria-label={label}
        value={text}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        keyboardAppearance={colorScheme}
        placeholderTextColor={palette['content-muted']}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        // text-base would also set a line height, which misaligns a one-line input on iOS.
        className={mergeClassNames(
          'min-h-12 rounded-xl border border-transparent bg-surface-raised px-3 py-3 text-[16px] text-content focus:border-accent',
          inputProps.multiline && 'min-h-28',
          errorMessage && 'border-danger focus:border-danger',
          className
        )}
        {...inputProps}
      />
      <View className="flex-row justify-end gap-3">
        {errorMessage !== undefined && (
          <Text role="alert" className="flex-1 pt-1.5 text-xs font-medium text-danger">
            {errorMessage}
          </Text>
        )}
        {lengthLimit !== undefined && (
          <Text className="pt-1.5 text-xs text-content-muted">
            {text.length} / {lengthLimit}
          </Text>
        )}
      </View>
    </View>
  );
}
