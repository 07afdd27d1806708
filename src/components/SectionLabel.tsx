import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { AppText } from './AppText';

interface SectionLabelProps {
  children: string;
  style?: StyleProp<TextStyle>;
}

export function SectionLabel({ children, style }: SectionLabelProps): ReactElement {
  return (
    <AppText role="heading" variant="label" color="textSecondary" style={style}>
      {children}
    </AppText>
  );
}
