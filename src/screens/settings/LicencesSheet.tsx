import type { ReactElement } from 'react';

import { ListCell } from '../../components/ListCell';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { VirtualList } from '../../components/VirtualList';
import { notices } from '../../services/licences/licences.json';
import type { RootScreenProps } from '../navigation/routes';

export function LicencesSheet({ navigation }: RootScreenProps<'LicencesSheet'>): ReactElement {
  return (
    <Sheet isTall title="Open-source licences" onClose={navigation.goBack}>
      <VirtualList
        data={notices}
        keyExtractor={({ name }) => name}
        initialNumToRender={16}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === notices.length - 1}>
            <ListRow
              title={item.name}
              subtitle={item.licence}
              onPress={() => navigation.navigate('LicenceTextSheet', item)}
            />
          </ListCell>
        )}
      />
    </Sheet>
  );
}
