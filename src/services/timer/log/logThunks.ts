import { loadCollectionOnce, removeCollectionItem } from '../../storage/storedCollection';
import type { AppThunk } from '../../store/createAppStore';
import type { ReportDetails } from '../session';
import { dequeueLogEntry, enqueueLogEntry, setReportDetails } from '../timerSlice';
import {
  addStoredEntries,
  LOG_COLLECTION,
  removeLogEntry,
  selectSessionById,
  setLogStatus,
} from './logSlice';

export function loadLog(): AppThunk<Promise<void>> {
  return loadCollectionOnce(LOG_COLLECTION, {
    selectStatus: (state) => state.log.status,
    createStatusAction: setLogStatus,
    createLoadedAction: addStoredEntries,
  });
}

/** `enqueueLogEntry` undoes this. */
export function deleteLogEntry(sessionId: string): AppThunk {
  return (dispatch) => {
    dispatch(dequeueLogEntry(sessionId));
    dispatch(removeLogEntry(sessionId));
    dispatch(removeCollectionItem(LOG_COLLECTION, sessionId));
  };
}

export function saveReportDetails(sessionId: string, reportDetails: ReportDetails): AppThunk {
  return (dispatch, getState) => {
    const session = selectSessionById(getState(), sessionId);
    if (!session || session.reportDetails === reportDetails) return;
    if (session === getState().timer.session) dispatch(setReportDetails(reportDetails));
    if (session.stoppedAt !== null) dispatch(enqueueLogEntry({ ...session, reportDetails }));
  };
}
