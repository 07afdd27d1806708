import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { InputBox } from '../../components/InputBox';
import { SPACING, TYPOGRAPHY } from '../../components/theme/tokens';
import { useReadClipboard } from '../shared/useReadClipboard';

/** A shorter window shows one line less, to leave room for the suggestion. Longer text scrolls. */
const MIN_HEIGHT_FOR_FOUR_LINES = 800;

interface MetarInputProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function MetarInput({ text, onChangeText }: MetarInputProps): ReactElement {
  const readClipboard = useReadClipboard();
  const { height, fontScale } = useWindowDimensions();
  const lineCount = height >= MIN_HEIGHT_FOR_FOUR_LINES ? 4 : 3;
  const inputHeight = lineCount * TYPOGRAPHY.mono.lineHeight * fontScale + 2 * SPACING.sm;

  async function pasteText(): Promise<void> {
    const clipboardText = await readClipboard();
    if (clipboardText === null) return;
    Keyboard.dismiss();
    onChangeText(clipboardText);
  }

  return (
    <>
      <InputBox
        aria-label="METAR or SPECI"
        placeholder="METAR or SPECI"
        multiline
        autoCapitalize="characters"
        spellCheck={false}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        value={text}
        onChangeText={onChangeText}
        style={[styles.input, { height: inputHeight }]}
      />
      <View style={styles.buttons}>
        <Button
          variant={text === '' ? 'primary' : 'secondary'}
          icon="content-paste"
          label="Paste"
          onPress={() => void pasteText()}
          style={styles.button}
        />
        {text !== '' && (
          <Button
            variant="secondary"
            icon="close"
            label="Clear"
            onPress={() => onChangeText('')}
            style={styles.button}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  input: { ...TYPOGRAPHY.mono, paddingTop: SPACING.sm, paddingBottom: SPACING.sm, textAlignVertical: 'top' },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
