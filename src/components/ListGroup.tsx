import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCell } from './ListCell';
import { SectionLabel } from './SectionLabel';
import { SPACING } from './theme/tokens';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A short list of rows in one card. A long list uses a FlatList of `ListCell`. */
export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title ? <SectionLabel style={styles.title}>{title}</SectionLabel> : null}
      {rows.map((row, index) => (
        <ListCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCell>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
