import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { RADIUS, SPACING } from '../../../components/theme/tokens';
import { createStylesHook } from '../../../components/theme/useTheme';
import { Touchable } from '../../../components/Touchable';
import { useDoubleTapGuard } from '../../../components/useDoubleTapGuard';
import { useLayout } from '../../../components/useLayout';
import { floorTime, MINUTE_MS } from '../../../services/clock/Clock';
import { useServices } from '../../../services/store/hooks';
import { useClockValue } from '../../shared/useClockValue';
import { useClockReadings } from '../useClockReadings';

const MINUTES_AGO_OPTIONS = [0, 1, 2, 3, 5, 10];

interface QuickStartGridProps {
  onSelect: (startAt: number) => void;
}

function QuickStartTile({
  minutesAgo,
  onSelect,
}: QuickStartGridProps & { minutesAgo: number }): ReactElement {
  const styles = useStyles();
  const { clock } = useServices();
  const { hasLargeText } = useLayout();
  const shownAt = useClockValue((nowMs) => floorTime(nowMs, MINUTE_MS) - minutesAgo * MINUTE_MS);
  const [first, second] = useClockReadings(shownAt);
  const label = minutesAgo === 0 ? 'Now' : `${minutesAgo} min ago`;
  return (
    <Touchable
      aria-label={`${label}, ${first.text}, ${second.text}`}
      onPress={() => onSelect(clock.getNowMs() - minutesAgo * MINUTE_MS)}
      style={[styles.tile, hasLargeText && styles.wideTile]}
    >
      <AppText variant="bodyStrong" color="primary">
        {label}
      </AppText>
      <AppText variant="captionStrong" isNumeric>
        {first.text}
      </AppText>
      <AppText variant="small" color="textSecondary" isNumeric>
        {second.text}
      </AppText>
    </Touchable>
  );
}

export function QuickStartGrid({ onSelect }: QuickStartGridProps): ReactElement {
  const styles = useStyles();
  const guardStyle = useDoubleTapGuard();
  return (
    <View style={[styles.grid, guardStyle]}>
      {MINUTES_AGO_OPTIONS.map((minutesAgo) => (
        <QuickStartTile key={minutesAgo} minutesAgo={minutesAgo} onSelect={onSelect} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primaryContainer,
  },
  wideTile: { flexBasis: '45%', paddingVertical: SPACING.xs },
}));
