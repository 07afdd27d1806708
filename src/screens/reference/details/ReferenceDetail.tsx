import type { ReactElement } from 'react';

import type { Authority } from '../../../services/dataset/vocabulary';
import type { DetailTarget } from '../../../services/reference/referenceEntries';
import type { ReferenceScreenProps } from '../referenceRoutes';
import { TableViewer } from '../tableViewer/TableViewer';
import { ApplicationDetail } from './ApplicationDetail';
import { ArticleDetail } from './ArticleDetail';
import { FluidDetail } from './FluidDetail';
import { RunwayMatrix } from './RunwayMatrix';

interface ReferenceDetailProps extends DetailTarget {
  authority: Authority;
  /** Omitted in a tablet's detail pane. */
  onBack?: () => void;
}

export function ReferenceDetail({ kind, id, authority, onBack }: ReferenceDetailProps): ReactElement {
  switch (kind) {
    case 'weather':
    case 'term':
      return <ArticleDetail kind={kind} articleId={id} onBack={onBack} />;
    case 'fluid':
      return <FluidDetail authority={authority} fluidId={id} onBack={onBack} />;
    case 'application':
      return <ApplicationDetail guidelineId={id} onBack={onBack} />;
    case 'table':
      return <TableViewer authority={authority} table={id} onBack={onBack} />;
    case 'runwayMatrix':
      return <RunwayMatrix onBack={onBack} />;
  }
}

export function ReferenceDetailScreen({
  navigation,
  route,
}: ReferenceScreenProps<'ReferenceDetail'>): ReactElement {
  return <ReferenceDetail {...route.params} onBack={navigation.goBack} />;
}
