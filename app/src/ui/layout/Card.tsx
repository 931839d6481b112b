import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { themedStyles } from '../theme/styles';
import { radius, space } from '../theme/tokens';

/** `isBare` leaves out the padding, for a card that starts with a picture. */
export function Card({ isBare, style, ...view }: ViewProps & { isBare?: boolean }): ReactNode {
  const styles = useStyles();
  return <View {...view} style={[styles.card, isBare ? styles.clipped : styles.padded, style]} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card of `ListRow`s with a line between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card isBare style={useStyles().group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
  // A rounded clip is slow to draw, and padded content never reaches the corners.
  clipped: { overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.md },
  group: { paddingHorizontal: space.lg },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: palette.hairline },
}));
