import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useIsNarrowLayout } from '../hooks/useTextLayout';
import { CARD_PADDING, createStyleHook, MIN_TOUCH_SIZE, radii } from '../theme';
import { Typography } from './Typography';

interface CardTitleProps {
  title: string;
  /** Shown opposite the title. A string is shown as a caption. */
  accessory?: ReactNode;
}

function CardTitle({ title, accessory }: CardTitleProps): ReactNode {
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <View style={[styles.titleRow, isNarrowLayout && styles.wrappingTitleRow]}>
      <Typography role="heading" variant="cardTitle">
        {title}
      </Typography>
      {typeof accessory === 'string' ? (
        <Typography variant="caption" color="mutedForeground">
          {accessory}
        </Typography>
      ) : (
        accessory
      )}
    </View>
  );
}

/** Insets text and charts so that they line up with the card's title. Rows need no inset. */
export function CardContent({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().content}>{children}</View>;
}

/** A paragraph inside a card. */
export function CardText({ text }: { text: string }): ReactNode {
  return (
    <CardContent>
      <Typography variant="label" weight="regular" color="mutedForeground">
        {text}
      </Typography>
    </CardContent>
  );
}

interface CardProps extends Partial<CardTitleProps> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({ title, accessory, style, children }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && <CardTitle title={title} accessory={accessory} />}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    gap: CARD_PADDING,
    padding: CARD_PADDING,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.secondaryBackground,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -3,
    paddingHorizontal: CARD_PADDING,
  },
  wrappingTitleRow: { marginVertical: 2 },
  content: { gap: CARD_PADDING, paddingHorizontal: CARD_PADDING, paddingBottom: 4 },
}));
