import { TYPE_I_APPLICATION_NOTES } from '../../holdover/notes/commonNotes';
import { citeGeneralInformation, citeTables } from '../../holdover/notes/guidelineNote';
import type { Article } from '../article';

export const FLUID_TERMS: Article[] = [
  {
    id: 'typeI',
    title: 'Type I fluid',
    summary: 'Thin, unthickened glycol, sprayed hot and used mainly to de-ice.',
    paragraphs: [
      ...citeGeneralInformation(
        6,
        'It is orange when dyed. It drains and dilutes quickly, and protects largely by the heat that it leaves in the skin. As anti-icing it suits light precipitation and a short taxi without delays.',
      ),
      ...TYPE_I_APPLICATION_NOTES,
    ],
  },
  {
    id: 'typeIIAndIV',
    title: 'Type II and Type IV fluids',
    summary: 'Thickened anti-icing fluids that stay on the wing until the take-off roll.',
    paragraphs: [
      ...citeGeneralInformation(
        8,
        'They form a coat that soaks up freezing precipitation, except ice pellets and small hail. Some aircraft that rotate below 100 kt can use them with a special take-off procedure from the manufacturer.',
      ),
      ...citeGeneralInformation(
        10,
        'Their holdover times are the same whether they are sprayed heated or unheated.',
      ),
    ],
    cautions: citeGeneralInformation(
      36,
      'Too much fluid on the tail can fill the elevator gap and make rotation hard, above all with unpowered controls. Spray from front to rear, and do not flood the area.',
    ),
  },
  {
    id: 'typeIII',
    title: 'Type III fluid',
    summary: 'A lightly thickened anti-icing fluid that also suits slow aircraft.',
    paragraphs: [
      ...citeGeneralInformation(
        8,
        'Being far thinner than Types II and IV, it leaves the wing at low as well as high rotation speeds. The one product on the market uses ethylene glycol.',
      ),
      ...citeTables(29, 'It has holdover times only when sprayed unheated.'),
    ],
  },
  {
    id: 'lout',
    title: 'Lowest operational use temperature (LOUT)',
    summary: 'The coldest outside air temperature at which a fluid may be used.',
    paragraphs: [
      ...citeTables(
        87,
        'Two limits count, and the warmer one is the LOUT: the coldest temperature at which the fluid passed the aerodynamic test, and its freezing point plus the buffer.',
      ),
      ...citeGeneralInformation(
        12,
        'For example, a Type IV fluid that flows off down to −33 °C and freezes at −36 °C has a LOUT of −29 °C, because of the 7 °C buffer.',
        'Each mixture has its own LOUT. A Type I fluid should not be mixed stronger than the dilution listed with its LOUT.',
      ),
    ],
  },
  {
    id: 'freezingPointBuffer',
    title: 'Freezing point buffer',
    summary: 'The margin between a fluid’s freezing point and the outside air temperature (OAT).',
    paragraphs: [
      ...citeGeneralInformation(11, 'Type I needs 10 °C (18 °F). The thickened types need 7 °C (13 °F).'),
      ...citeGeneralInformation(
        7,
        'It absorbs errors in measuring and mixing, a skin that is colder than the air, wind and cooling after the treatment. At −3 °C, a Type I mixture should freeze no warmer than −13 °C.',
      ),
    ],
  },
  {
    id: 'mixture',
    title: 'Mixture (concentration)',
    summary: 'The shares of fluid and water by volume, fluid first.',
    paragraphs: citeGeneralInformation(
      9,
      '75/25 is three parts fluid to one part water. 100/0 is undiluted, or neat.',
      'Thickened fluids are authorised at 100/0, 75/25 and 50/50 only. Neither a time nor a LOUT can be estimated for a mixture in between.',
    ),
  },
  {
    id: 'glycol',
    title: 'Glycol (EG and PG)',
    summary: 'The freezing point depressant (FPD) in a fluid: ethylene or propylene glycol.',
    paragraphs: [
      ...citeGeneralInformation(6, 'Propylene glycol is the less toxic of the two.'),
      ...citeGeneralInformation(
        8,
        'Ethylene glycol fluids tend to last longer, but environmental rules keep them out of some regions.',
      ),
    ],
  },
  {
    id: 'aerodynamicAcceptance',
    title: 'Aerodynamic acceptance test',
    summary: 'The test that a fluid flows off the wing by rotation speed.',
    paragraphs: citeGeneralInformation(
      11,
      'It comes in three classes, by typical rotation speed: low (60 to 100 kt), middle (80 to 100 kt) and high (over 100 kt).',
      'The aircraft manufacturer’s documents say which class applies, and which fluids are approved with what limitations.',
    ),
  },
  {
    id: 'onWingViscosity',
    title: 'On-wing viscosity (LOWV and HOWV)',
    summary: 'The lowest and highest viscosity that sprayed fluid may have.',
    paragraphs: [
      ...citeTables(87, 'Outside these two limits, the published holdover times and LOUT are not valid.'),
      ...citeGeneralInformation(
        26,
        'Test it, nozzle samples included, as the season opens, at intervals through the winter, after major work on pumps or sprayers, and whenever the fluid may be damaged.',
      ),
    ],
  },
  {
    id: 'shearing',
    title: 'Shearing',
    summary: 'The thinning of a thickened (non-Newtonian) fluid under force.',
    paragraphs: [
      ...citeGeneralInformation(
        9,
        'The airflow of the take-off roll thins the fluid, so that it is gone before lift-off.',
      ),
      ...citeGeneralInformation(
        8,
        'Wrong storage, pumping or spraying can thin it for good, and that shortens its holdover time.',
      ),
    ],
  },
  {
    id: 'heatDegradation',
    title: 'Heat degradation',
    summary: 'Damage to a fluid that is heated for too long or too often.',
    paragraphs: citeGeneralInformation(
      27,
      'Heating drives water out. Type I may then spoil the airflow in deep cold. A thickened fluid may lose viscosity, which voids its holdover time, and topping up with water does not restore it.',
      'Heat the fluid only when it is needed.',
    ),
  },
  {
    id: 'refractiveIndex',
    title: 'Refractive index (Brix)',
    summary: 'A refractometer reading that reveals a mixture’s freezing point.',
    paragraphs: [
      ...citeGeneralInformation(
        29,
        'Compare the reading with the fluid maker’s data to confirm the freezing point buffer.',
      ),
      ...citeGeneralInformation(
        26,
        'Before each season, all stored fluid should have this test, a pH test and a visual inspection.',
      ),
    ],
  },
  {
    id: 'fluidCompatibility',
    title: 'Fluid compatibility',
    summary: 'Whether a de-icing fluid or runway de-icer harms the anti-icing layer.',
    paragraphs: [
      ...citeGeneralInformation(
        36,
        'Ask the makers whether your Type I goes with your Type II or IV, and spray enough to push all Type I off. De-icers with alkali organic salts (AOS) break the thickener down, and are best avoided.',
      ),
      ...citeGeneralInformation(
        37,
        'Most runway de-icers do the same. Wash splashes off before anti-icing, and beware of what the aircraft ahead blows at you.',
      ),
    ],
  },
  {
    id: 'fluidResidue',
    title: 'Fluid dry-out (residue)',
    summary: 'Dried thickened fluid that swells with moisture and can freeze flight controls.',
    paragraphs: [
      ...citeGeneralInformation(
        38,
        'It gathers in gaps and hinges when Type II or IV is used again and again with no hot water or Type I first. Diluted fluid can leave more of it than neat fluid.',
      ),
      ...citeGeneralInformation(
        39,
        'To find it, mist the area with water and look again after 10 minutes. Clean it off as the aircraft manufacturer directs.',
      ),
    ],
  },
];
