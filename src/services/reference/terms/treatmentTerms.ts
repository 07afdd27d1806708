import { citeGeneralInformation, citeTables } from '../../holdover/notes/guidelineNote';
import type { Article } from '../article';

export const TREATMENT_TERMS: Article[] = [
  {
    id: 'deIcing',
    title: 'De-icing',
    summary: 'Removing frost, ice and snow from the aircraft.',
    paragraphs: citeGeneralInformation(
      28,
      'Heat does the work, so hold the nozzle as near the skin as is safe. Distance and a fine spray both waste heat.',
      'Spray every surface directly, apart from windows and other no-spray areas. Fluid that merely runs over a surface can leave ice beneath it.',
    ),
  },
  {
    id: 'antiIcing',
    title: 'Anti-icing',
    summary: 'Coating clean surfaces so that they stay clean for a limited time.',
    paragraphs: citeGeneralInformation(
      29,
      'Spray evenly, without a break, and as shortly before departure as you can. Take most care over the leading edges.',
      'There is enough when fluid starts to drip from the leading and trailing edges. A thinner coat protects for a shorter, unknown time.',
    ),
  },
  {
    id: 'oneStep',
    title: 'One-step procedure',
    summary: 'One heated fluid both cleans and protects.',
    paragraphs: [
      ...citeGeneralInformation(
        35,
        'The holdover time runs from the very first spray, so the cleaning uses up part of it.',
      ),
      ...citeTables(
        91,
        'Unheated Type III cannot de-ice. In one step it can only protect an aircraft that is already clean.',
      ),
    ],
  },
  {
    id: 'twoStep',
    title: 'Two-step procedure',
    summary: 'De-icing with hot fluid, then a separate anti-icing coat.',
    paragraphs: [
      ...citeTables(
        90,
        'The second step has to follow before the first fluid freezes, which usually leaves 3 minutes. Work one area at a time if that is too short.',
      ),
      ...citeGeneralInformation(35, 'The holdover time runs from the beginning of the second step.'),
    ],
  },
  {
    id: 'forcedAir',
    title: 'Forced air system (FAS)',
    summary: 'A fast air stream, with or without fluid, that blows contamination off.',
    paragraphs: [
      ...citeGeneralInformation(30, 'Type I times need a heated coat that is sprayed without forced air.'),
      ...citeGeneralInformation(
        31,
        'Forced air can shear and foam a thickened fluid. Its times apply only if that equipment and fluid were tested together and keep the lowest on-wing viscosity, or after another coat without forced air.',
      ),
    ],
    cautions: citeGeneralInformation(
      31,
      'Keep the blast, and what it dislodges, away from people, probes, ports, vents, inlets, hinges and wheel wells.',
    ),
  },
  {
    id: 'hangarAntiIcing',
    title: 'Anti-icing in a hangar',
    summary: 'Protecting the aircraft indoors, before it meets the weather.',
    paragraphs: [
      ...citeGeneralInformation(
        42,
        'The clock starts with the first fluid on the wing, not at roll-out, unless your approved programme says otherwise.',
      ),
      ...citeGeneralInformation(
        43,
        'Ceiling heaters can thin the coat on a T-tail. Park clear of them or switch them off.',
      ),
    ],
  },
];
