import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { useToast } from '../../components/ToastProvider';
import { formatShareText } from '../../services/runwayReport/readout/formatShareText';
import type { DecodeResult } from '../../services/runwayReport/runwayReportTypes';
import { useServices } from '../../services/store/hooks';

export function ShareDecodeButton({ title, result }: { title: string; result: DecodeResult }): ReactElement {
  const { share, clock } = useServices();
  const showToast = useToast();

  async function shareDecode(): Promise<void> {
    try {
      await share.shareText({ title, text: formatShareText(result, clock.getNowMs()) });
    } catch {
      showToast({ message: 'The report could not be shared. Try again.' });
    }
  }

  return <IconButton icon="share-variant-outline" accessibilityLabel="Share as text" onPress={shareDecode} />;
}
