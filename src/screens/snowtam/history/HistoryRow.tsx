import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../../components/theme/tokens';
import { useTheme } from '../../../components/theme/useTheme';
import { useToast } from '../../../components/ToastProvider';
import { TONES } from '../../../components/tones';
import { Touchable } from '../../../components/Touchable';
import { useLayout } from '../../../components/useLayout';
import { useSelectionStyle } from '../../../components/useSelectionStyle';
import { setOpenDecode } from '../../../services/runwayReport/history/decodeHistorySlice';
import { deleteDecode, saveDecode } from '../../../services/runwayReport/history/decodeHistoryThunks';
import type { SavedDecode } from '../../../services/runwayReport/history/savedDecode';
import { useAppDispatch, useAppSelector } from '../../../services/store/hooks';
import { getConditionCodeFill } from '../conditionCodeColors';
import { useReportAge } from '../useReportAge';

interface HistoryRowProps {
  decode: SavedDecode;
  onOpened: () => void;
}

function LowestCodeTile({ summary: { lowestCode, hasErrors } }: Pick<SavedDecode, 'summary'>): ReactElement {
  const { colors } = useTheme();
  if (lowestCode === null) {
    return (
      <View style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}>
        <Icon name={hasErrors ? 'help' : 'road-variant'} color="textSecondary" />
      </View>
    );
  }
  const { fill, onFill } = getConditionCodeFill(lowestCode);
  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      <AppText variant="title" maxFontSizeMultiplier={1} style={{ color: onFill }}>
        {lowestCode}
      </AppText>
      <AppText variant="small" maxFontSizeMultiplier={1} style={[styles.tileCaption, { color: onFill }]}>
        lowest
      </AppText>
    </View>
  );
}

export function HistoryRow({ decode, onOpened }: HistoryRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getSelectionStyle = useSelectionStyle();
  const { hasTwoPanes } = useLayout();
  const isSelected = useAppSelector(
    (state) => hasTwoPanes && state.decodeHistory.openDecode?.id === decode.id,
  );
  const age = useReportAge(decode.summary);
  const { title, description, lowestCode, hasErrors } = decode.summary;
  const subtitle = hasErrors ? `${description} · partly unreadable` : description;
  const ageLabel = age.freshness === 'expired' ? `Expired · ${age.label}` : age.label;

  function openEntry(): void {
    dispatch(setOpenDecode(decode));
    onOpened();
  }

  function deleteEntry(): void {
    dispatch(deleteDecode(decode.id));
    showToast({
      message: `Deleted: ${title}`,
      action: { label: 'Undo', onPress: () => dispatch(saveDecode(decode)) },
    });
  }

  return (
    <View style={[styles.row, getSelectionStyle(isSelected)]}>
      <Touchable
        aria-label={`${title}, ${subtitle}, ${ageLabel}${lowestCode === null ? '' : `, lowest code ${lowestCode}`}`}
        aria-selected={isSelected}
        onPress={openEntry}
        style={styles.entry}
      >
        <LowestCodeTile summary={decode.summary} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
          <View style={styles.age}>
            <Icon name={age.icon} size={14} color={TONES[age.tone].color} />
            <AppText variant="caption" color={TONES[age.tone].color} style={styles.texts}>
              {ageLabel}
            </AppText>
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="trash-can-outline"
        color="textSecondary"
        accessibilityLabel={`Delete ${title}, ${description}`}
        onPress={deleteEntry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  entry: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.sm },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET.primary,
    minHeight: TOUCH_TARGET.primary,
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  tileCaption: { marginTop: -SPACING.xs },
  texts: { flex: 1 },
  age: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
