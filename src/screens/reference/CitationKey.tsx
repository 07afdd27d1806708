import type { ReactElement } from 'react';

import { Footnote } from '../../components/Footnote';
import { CITATION_KEY } from '../../services/holdover/notes/guidelineNote';

export function CitationKey(): ReactElement {
  return <Footnote>{CITATION_KEY}</Footnote>;
}
