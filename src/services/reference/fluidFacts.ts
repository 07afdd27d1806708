import { formatDate } from '../clock/formatTime';
import type { Fluid } from '../dataset/datasetFile';
import { citeTables, type Guidance } from '../holdover/notes/guidelineNote';

/** Tables p. 87, note 1. */
const GLYCOL_NAMES: Record<string, string> = {
  PG: 'Propylene',
  EG: 'Ethylene',
  DEG: 'Diethylene',
  NCG: 'Non-conventional',
  NG: 'Non-glycol',
};

export function formatGlycol({ glycol }: Fluid): string {
  const glycolName = GLYCOL_NAMES[glycol];
  return glycolName ? `${glycolName} (${glycol})` : glycol;
}

/** Returns for example "Test data expired 1 Jun 2025", or null up to the expiry date. `currentDate` is YYYY-MM-DD. */
export function formatExpiredTestData({ testExpiryDate }: Fluid, currentDate: string): string | null {
  return testExpiryDate !== null && testExpiryDate < currentDate
    ? `Test data expired ${formatDate(testExpiryDate)}`
    : null;
}

export function getFluidGuidance({ type }: Fluid): Guidance {
  return {
    notes: citeTables(
      87,
      ...(type === 'I'
        ? [
            'These LOUTs already include the 10 °C (18 °F) freezing point buffer.',
            'They hold for the listed dilution only. For another, add 10 °C to its freezing point; the limit is usually warmer.',
          ]
        : [
            'These LOUTs already include the 7 °C (13 °F) freezing point buffer.',
            'The LOUTs and holdover times hold only while the fluid on the wing is within its published viscosity limits.',
          ]),
      'If you are unsure of your aircraft’s speed class, look in its manufacturer’s documents or take the warmest LOUT.',
    ),
    cautions: citeTables(
      87,
      ...(type === 'I' ? ['Never spray a Type I concentrate without diluting it.'] : []),
      'The LOUTs are the maker’s own figures, and it is up to the user to verify them.',
      'Being listed shows only that endurance, anti-icing and aerodynamic tests were done. Ask the maker about the other SAE tests, such as stability, toxicity and effect on materials.',
    ),
  };
}
