import type { ReactElement } from 'react';

import { NoteList } from '../../components/NoteList';
import { getResultNotes } from '../../services/holdover/notes/getResultNotes';
import { getLatestLookup, getSessionQuery, type Session } from '../../services/timer/session';

/** The guidelines' cautions for the session's latest conditions. */
export function SessionGuidance({ session }: { session: Session }): ReactElement {
  const { conditions, result } = getLatestLookup(session);
  const { cautions } = getResultNotes(getSessionQuery(session, conditions), result);
  return (
    <NoteList title={session.authority === 'TC' ? 'Cautions from the FAA' : 'Cautions'} notes={cautions} />
  );
}
