import type { ScreenHeaderProps } from '../../components/ScreenHeader';
import { getDecodeResult } from '../../services/runwayReport/history/getDecodeResult';
import type { SavedDecode } from '../../services/runwayReport/history/savedDecode';
import { ShareDecodeButton } from './ShareDecodeButton';

export function getDecodeHeader({ rawText, savedAt, summary }: SavedDecode): ScreenHeaderProps {
  const result = getDecodeResult(rawText, savedAt);
  return {
    title: result.reports.length > 1 ? summary.description : (result.reports[0]?.aerodrome ?? 'Report'),
    actions: <ShareDecodeButton title={`Runway conditions: ${summary.title}`} result={result} />,
  };
}
