import { type ReactNode, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { createStyleHook, fontFamilies, radii, textVariants, useColors } from '../../theme';
import { Card } from '../Card';
import { FieldError, formatFieldError } from './FieldError';

interface TextFieldCardProps<Values extends FieldValues> extends Pick<
  TextInputProps,
  'placeholder' | 'multiline' | 'autoCapitalize'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Shown in the counter. It is validated and not enforced, so pasted text is never cut. */
  maxLength: number;
}

export function TextFieldCard<Values extends FieldValues>({
  control,
  name,
  label,
  maxLength,
  ...inputProps
}: TextFieldCardProps<Values>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const errorMessage = formatFieldError(fieldState.error);

  return (
    <Card
      title={label}
      accessory={t('common.characterCount', { length: field.value.length, maxLength })}
    >
      <FieldError message={errorMessage} />
      <TextInput
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        aria-label={label}
        maxFontSizeMultiplier={textVariants.body.maxScale}
        placeholderTextColor={colors.mutedForeground}
        selectionColor={colors.primary}
        returnKeyType={inputProps.multiline ? 'default' : 'done'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          !!errorMessage && styles.invalid,
        ]}
        {...inputProps}
      />
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  input: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingTop: 12,
    paddingBottom: 12,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.tertiaryBackground,
    color: colors.foreground,
    fontFamily: fontFamilies.regular,
    fontSize: textVariants.body.fontSize,
  },
  multiline: { minHeight: 112, maxHeight: 240 },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
}));
