import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { RADIUS, TOUCH_TARGET } from './theme/tokens';
import { createStylesHook } from './theme/useTheme';
import { Touchable } from './Touchable';

interface StepperButtonProps {
  direction: 1 | -1;
  accessibilityLabel: string;
  onStep: (direction: 1 | -1) => void;
}

export function StepperButton({ direction, accessibilityLabel, onStep }: StepperButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onStep(direction)} style={styles.button}>
      <Icon name={direction === 1 ? 'plus' : 'minus'} size={26} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET.primary,
    height: TOUCH_TARGET.primary,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceVariant,
  },
}));
