import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ScrollContent } from '../../components/ScrollContent';
import { Sheet } from '../../components/Sheet';
import { paragraphs } from '../../services/licences/licences.json';
import type { RootScreenProps } from '../navigation/routes';

export function LicenceTextSheet({ navigation, route }: RootScreenProps<'LicenceTextSheet'>): ReactElement {
  const { name, licence, paragraphIndexes } = route.params;
  return (
    <Sheet isTall title={name} onClose={navigation.goBack}>
      <ScrollContent>
        <Card title={licence}>
          {paragraphIndexes.map((paragraphIndex, index) => (
            <AppText key={index} variant="caption">
              {paragraphs[paragraphIndex]}
            </AppText>
          ))}
        </Card>
      </ScrollContent>
    </Sheet>
  );
}
