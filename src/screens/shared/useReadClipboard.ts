import { useToast } from '../../components/ToastProvider';
import { applyTimeout } from '../../services/async/applyTimeout';
import { useServices } from '../../services/store/hooks';

/** Includes the time that the user takes to answer the paste prompt of iOS. */
export const CLIPBOARD_TIMEOUT_MS = 20_000;

/** Returns `readClipboard`, which resolves to the text, or to null after a toast has said why there is none. */
export function useReadClipboard(): () => Promise<string | null> {
  const { clipboard } = useServices();
  const showToast = useToast();

  return async () => {
    const text = await applyTimeout(clipboard.readText(), CLIPBOARD_TIMEOUT_MS).catch(() => null);
    if (text?.trim()) return text;
    showToast({ message: text === null ? 'The clipboard could not be read.' : 'The clipboard has no text.' });
    return null;
  };
}
