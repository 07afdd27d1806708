import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { InputBox } from '../../components/InputBox';
import { RADIUS, SPACING, TYPOGRAPHY } from '../../components/theme/tokens';
import { useToast } from '../../components/ToastProvider';
import { useLayout } from '../../components/useLayout';
import { MAX_INPUT_LENGTH } from '../../services/runwayReport/decodeRunwayReports';
import { decodeAndSave } from '../../services/runwayReport/history/decodeHistoryThunks';
import { useAppDispatch } from '../../services/store/hooks';
import { useReadClipboard } from '../shared/useReadClipboard';

const PROBLEMS = {
  tooLong: {
    title: 'Text too long',
    message: `The limit is ${MAX_INPUT_LENGTH.toLocaleString('en-GB')} characters. Paste only the aerodromes you need.`,
  },
  noReport: {
    title: 'No runway report recognised',
    message: 'Check that the text has a SNOWTAM runway line, a FICON or an RSC.',
  },
};

export function ReportInput({ onDecoded }: { onDecoded: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const readClipboard = useReadClipboard();
  const { isTablet } = useLayout();
  const showToast = useToast();
  const [text, setText] = useState('');
  const [savedText, setSavedText] = useState('');
  const [problem, setProblem] = useState<keyof typeof PROBLEMS | null>(null);
  const isBlank = !/\S/.test(text);

  function changeText(nextText: string): void {
    setText(nextText);
    setProblem(nextText.length > MAX_INPUT_LENGTH ? 'tooLong' : null);
  }

  function replaceText(nextText: string, undoMessage: string): void {
    changeText(nextText);
    if (isBlank || text === savedText || text === nextText) return;
    showToast({ message: undoMessage, action: { label: 'Undo', onPress: () => changeText(text) } });
  }

  async function pasteText(): Promise<void> {
    const pastedText = await readClipboard();
    if (pastedText === null) return;
    if (pastedText.length > MAX_INPUT_LENGTH) setProblem('tooLong');
    else replaceText(pastedText, 'Text replaced');
  }

  function decodeText(): void {
    if (dispatch(decodeAndSave(text))) {
      setSavedText(text);
      setProblem(null);
      onDecoded();
    } else {
      setProblem('noReport');
      Keyboard.dismiss();
    }
  }

  return (
    <View style={styles.form}>
      <InputBox
        aria-label="Report text"
        placeholder="Paste a report or a briefing"
        multiline
        autoCapitalize="characters"
        spellCheck={false}
        value={text}
        onChangeText={changeText}
        hasError={problem !== null}
        style={[styles.input, isTablet && styles.tallInput]}
      />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="content-paste"
          label="Paste"
          onPress={pasteText}
          style={styles.editButton}
        />
        <Button
          variant="secondary"
          icon="close"
          label="Clear"
          isDisabled={text === ''}
          onPress={() => replaceText('', 'Text cleared')}
          style={styles.editButton}
        />
        <Button
          label="Decode"
          isDisabled={isBlank || text.length > MAX_INPUT_LENGTH}
          onPress={decodeText}
          style={styles.decodeButton}
        />
      </View>
      {problem && <Banner tone="error" {...PROBLEMS[problem]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.sm, paddingTop: SPACING.xs },
  // A fixed height leaves room for the buttons above the keyboard of the smallest phone.
  input: { ...TYPOGRAPHY.mono, height: 144, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  tallInput: { height: 204 },
  // When the buttons wrap, Decode stays next to the input, where the keyboard does not cover it.
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.sm },
  editButton: { flexGrow: 1, borderRadius: RADIUS.card },
  decodeButton: { flexGrow: 4 },
});
