import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { preventUnitBreaks } from '../services/text/preventUnitBreaks';
import { AppText } from './AppText';
import { ListGroup } from './ListGroup';
import { SPACING } from './theme/tokens';

interface NoteListProps {
  title: string;
  notes: readonly { label?: string; text: string; citation: string }[];
}

export function NoteList({ title, notes }: NoteListProps): ReactElement | null {
  if (notes.length === 0) return null;
  return (
    <ListGroup title={title}>
      {notes.map(({ label, text, citation }) => (
        <View key={label ?? text} accessible style={styles.note}>
          {label ? <AppText variant="bodyStrong">{label}</AppText> : null}
          <AppText>{preventUnitBreaks(text)}</AppText>
          <AppText variant="small" color="textSecondary">
            {citation}
          </AppText>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  note: { gap: SPACING.xs, padding: SPACING.md },
});
