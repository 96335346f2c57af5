import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radius, space } from '../theme/tokens';
import { Label } from './Label';

interface Props {
  title?: string;
  note?: string;
  children?: ReactNode;
}

/** An inset card of rows, with hairlines between them. */
export function Group({ title, note, children }: Props): ReactElement {
  const theme = useTheme();
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Label variant="footnote" tone="secondary" role="heading" style={styles.title}>
          {title}
        </Label>
      )}
      {rows.length > 0 && (
        <View style={[styles.card, { backgroundColor: theme.card }]}>
          {rows.map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && (
                <View style={[styles.hairline, { backgroundColor: theme.separator }]} />
              )}
              {row}
            </Fragment>
          ))}
        </View>
      )}
      {note !== undefined && (
        <Label variant="footnote" tone="secondary" style={styles.note}>
          {note}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  title: { letterSpacing: 0.3, paddingHorizontal: space.md, textTransform: 'uppercase' },
  card: { borderRadius: radius.md, overflow: 'hidden' },
  hairline: { height: StyleSheet.hairlineWidth, marginLeft: space.md, opacity: 0.7 },
  note: { paddingHorizontal: space.md },
});
