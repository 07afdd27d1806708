import type { ComponentProps, ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { MAX_GRID_FONT_SCALE } from './gridLayout';

/** Text that scales no further than the grid's rows and columns do. */
export function GridText(textProps: ComponentProps<typeof AppText>): ReactElement {
  return <AppText variant="small" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE} {...textProps} />;
}
