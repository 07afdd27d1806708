import type { ReactElement } from 'react';

import type { RootScreenProps } from '../navigation/routes';
import { TableViewer } from './tableViewer/TableViewer';

export function TableViewerScreen({ navigation, route }: RootScreenProps<'TableViewer'>): ReactElement {
  return <TableViewer {...route.params} onBack={navigation.goBack} />;
}
