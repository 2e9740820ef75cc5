import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../Typography';

interface LargeTitleProps {
  title: string;
  /** A caption above the title. */
  overline?: string;
  accessory?: ReactNode;
}

export function LargeTitle({ title, overline, accessory }: LargeTitleProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.text}>
        {!!overline && (
          <Typography variant="caption" color="mutedForeground">
            {overline}
          </Typography>
        )}
        <Typography role="heading" variant="title">
          {title}
        </Typography>
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingTop: 8 },
  text: { flex: 1, paddingLeft: 4 },
});
