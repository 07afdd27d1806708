import { nanoid } from '@reduxjs/toolkit';

import { loadCollectionOnce, removeCollectionItem, saveCollectionItem } from '../../storage/storedCollection';
import type { AppThunk } from '../../store/createAppStore';
import {
  receiveStoredDecodes,
  removeDecode,
  setLoadStatus,
  setOpenDecode,
  upsertDecode,
} from './decodeHistorySlice';
import { getDecodeResult } from './getDecodeResult';
import { SAVED_DECODES, type SavedDecode } from './savedDecode';
import { summarizeReports } from './summarizeReports';

export function loadDecodeHistory(): AppThunk<Promise<void>> {
  return loadCollectionOnce(SAVED_DECODES, {
    selectStatus: (state) => state.decodeHistory.loadStatus,
    createStatusAction: setLoadStatus,
    createLoadedAction: receiveStoredDecodes,
  });
}

export function saveDecode(decode: SavedDecode): AppThunk {
  return (dispatch) => {
    dispatch(upsertDecode(decode));
    dispatch(saveCollectionItem(SAVED_DECODES, decode));
  };
}

export function deleteDecode(decodeId: string): AppThunk {
  return (dispatch) => {
    dispatch(removeDecode(decodeId));
    dispatch(removeCollectionItem(SAVED_DECODES, decodeId));
  };
}

/** Decodes, saves and opens `rawText`, replacing an entry with the same text. Returns whether it holds a report. */
export function decodeAndSave(rawText: string): AppThunk<boolean> {
  return (dispatch, getState, { clock }) => {
    const savedAt = clock.getNowMs();
    const { reports } = getDecodeResult(rawText, savedAt);
    if (reports.length === 0) {
      dispatch(setOpenDecode(null));
      return false;
    }

    const id = getState().decodeHistory.decodes.find((decode) => decode.rawText === rawText)?.id ?? nanoid();
    const decode = { id, rawText, savedAt, summary: summarizeReports(reports) };
    dispatch(saveDecode(decode));
    dispatch(setOpenDecode(decode));
    return true;
  };
}
