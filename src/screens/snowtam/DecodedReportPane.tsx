import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppSelector } from '../../services/store/hooks';
import { getDecodeHeader } from './getDecodeHeader';
import { ReportList } from './report/ReportList';

export function DecodedReportPane(): ReactElement {
  const decode = useAppSelector((state) => state.decodeHistory.openDecode);
  if (!decode) {
    return (
      <EmptyState
        icon="road-variant"
        title="No report open"
        message="Paste a report and tap Decode to see each runway third by third."
      />
    );
  }
  return (
    <>
      <ScreenHeader {...getDecodeHeader(decode)} />
      <ReportList key={decode.id} decode={decode} />
    </>
  );
}
