import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { createStyleHook, fontFamilies, radii, textVariants, useColors } from '../../theme';
import { Icon } from '../Icon';
import { RoundButton } from '../RoundButton';

/** The placeholder must fit on one line. */
const MAX_FONT_SCALE = 2;

interface SearchFieldProps {
  label: string;
  value: string;
  autoFocus: boolean;
  onChange(value: string): void;
}

export function SearchField({ label, value, autoFocus, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Icon name="magnifying-glass" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.mutedForeground}
        selectionColor={colors.primary}
        autoCorrect={false}
        autoFocus={autoFocus}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <RoundButton icon="xmark" label={t('common.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.tertiaryBackground,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    color: colors.foreground,
    fontFamily: fontFamilies.regular,
    fontSize: textVariants.body.fontSize,
  },
}));
