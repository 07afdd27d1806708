import type { Fluid } from '../datasetFile';
import { MIXTURES } from '../vocabulary';
import { forEachPair, prefixProblems, type ReportProblem } from './datasetProblem';

const TYPE_I_DILUTION_PATTERN = /^(\d{1,3}\/\d{1,2}|as supplied)$/;

function checkListings({ type, listings }: Fluid, report: ReportProblem): void {
  for (const listing of listings) {
    if (type === 'I' && !TYPE_I_DILUTION_PATTERN.test(listing.mixture)) {
      report(`mixture "${listing.mixture}" must be a ratio such as 70/30, or "as supplied"`, listing);
    }
    if (type !== 'I' && !MIXTURES.some((mixture) => mixture === listing.mixture)) {
      report(`mixture "${listing.mixture}" must be one of ${MIXTURES.join(', ')}`, listing);
    }
    if (Object.values(listing.loutC).every((loutC) => loutC === null)) {
      report(`mixture ${listing.mixture} has no LOUT in any speed class`, listing);
    }
  }
  forEachPair(listings, (first, second) => {
    if (type === 'I') report('a Type I fluid must have exactly one listing', first, second);
    else if (first.mixture === second.mixture) report(`duplicate mixture ${first.mixture}`, first, second);
  });
}

function checkAllowanceGroup(fluid: Fluid, report: ReportProblem): void {
  const { allowanceGroup, type, glycol } = fluid;
  const expectedGroup = type === 'IV' ? `IV-${glycol}` : type;
  if (allowanceGroup !== null && allowanceGroup !== expectedGroup) {
    report(`allowance group ${allowanceGroup} does not match a Type ${type} ${glycol} fluid`, fluid);
  }
}

export function checkFluids(fluids: Fluid[], report: ReportProblem): void {
  for (const fluid of fluids) {
    const reportInFluid = prefixProblems(`Fluid ${fluid.id}`, report);
    checkListings(fluid, reportInFluid);
    checkAllowanceGroup(fluid, reportInFluid);
  }
  forEachPair(fluids, (first, second) => {
    if (first.id === second.id) report(`Fluid ${first.id}: two definitions share this id`, first, second);
  });
}
