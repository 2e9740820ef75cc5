import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, radii } from '../theme';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface InfoRowProps {
  icon: IconName;
  title: string;
  text: string;
}

/** An inset row that holds a heading and a paragraph. */
export function InfoRow({ icon, title, text }: InfoRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <View style={styles.icon}>
          <Icon name={icon} color="primary" size={15} />
        </View>
        <Typography role="heading" weight="semibold">
          {title}
        </Typography>
      </View>
      <Typography variant="label" weight="regular" color="mutedForeground">
        {text}
      </Typography>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { gap: 4, padding: 14, borderRadius: radii.row, backgroundColor: colors.tertiaryBackground },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  icon: { alignItems: 'center', minWidth: 20 },
}));
