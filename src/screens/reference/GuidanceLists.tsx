import type { ReactElement } from 'react';

import { NoteList } from '../../components/NoteList';
import type { Authority } from '../../services/dataset/vocabulary';
import type { Guidance } from '../../services/holdover/notes/guidelineNote';
import { CitationKey } from './CitationKey';

interface GuidanceListsProps {
  guidance: Guidance;
  /** The authority of the figures above. The guidance itself is always the FAA's. */
  authority: Authority;
}

export function GuidanceLists({ guidance, authority }: GuidanceListsProps): ReactElement {
  const origin = authority === 'TC' ? ' from the FAA' : '';
  return (
    <>
      <NoteList title={`Notes${origin}`} notes={guidance.notes} />
      <NoteList title={`Cautions${origin}`} notes={guidance.cautions} />
      <CitationKey />
    </>
  );
}
