import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { joinSpokenParts } from '../i18n/formatValues';
import { useColors } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the control, because the system switch alone is only 31 pt high. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={joinSpokenParts([rowProps.title, rowProps.subtitle])}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow {...rowProps}>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ true: colors.primary, false: colors.outline }}
            ios_backgroundColor={colors.outline}
          />
        </View>
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
