import { COLD_SOAKED_WING_TEXT } from '../../holdover/notes/commonNotes';
import { citeGeneralInformation, citeTables } from '../../holdover/notes/guidelineNote';
import type { Article } from '../article';

export const AIRCRAFT_TERMS: Article[] = [
  {
    id: 'cleanAircraft',
    title: 'Clean aircraft concept',
    summary: 'No take-off with frost, ice or snow stuck to the critical surfaces.',
    paragraphs: [
      ...citeGeneralInformation(
        22,
        'A cold, dry, untreated aircraft can count as clean if pellets are not sticking and are not expected to. Fuel that is warmer than the skin can make them stick.',
      ),
      ...citeGeneralInformation(
        29,
        'Never count on dry snow blowing off. After refuelling, test many points across both wings, and remove the snow unless it is loose everywhere.',
      ),
    ],
  },
  {
    id: 'criticalSurfaces',
    title: 'Critical surfaces',
    summary: 'The parts of the aircraft that must be clean for take-off.',
    paragraphs: [
      ...citeGeneralInformation(
        42,
        'On the wing, the leading edge matters most. Some fluid left near the trailing edge after take-off is harmless.',
      ),
      ...citeGeneralInformation(
        41,
        'Winglets and other wingtip devices are critical too. Except on certain Boeing types, the pre-take-off check includes them.',
      ),
    ],
  },
  {
    id: 'representativeSurface',
    title: 'Representative surface',
    summary: 'An area, visible from inside, that stands for the critical surfaces.',
    paragraphs: [
      ...citeGeneralInformation(
        39,
        'If it is clean, the others can be taken to be at least as clean. If the view is inconclusive, de-ice again.',
      ),
      ...citeGeneralInformation(
        40,
        'It should be unheated, free of pooled fluid, and defined for both sides. Mid-chord alone will not do, since fluid lasts longest there.',
      ),
      ...citeGeneralInformation(
        41,
        'It may not reveal clear ice, and is of little use in poor light or through smeared windows.',
      ),
    ],
  },
  {
    id: 'compositeSurface',
    title: 'Aluminium and composite surfaces',
    summary: 'The wing material, which selects the Type I table.',
    paragraphs: citeGeneralInformation(
      7,
      'Metal stores the fluid’s heat and composites do so poorly, so their Type I times are shorter. Titanium and other metals count as aluminium.',
      'Use the composite table if all critical surfaces are mostly or wholly composite. A partly composite aircraft, in service before 2022 with a safe record on the aluminium times, can keep those. If in doubt, ask its manufacturer.',
    ),
  },
  {
    id: 'coldSoakedWing',
    title: 'Cold-soaked wing',
    summary: 'A wing that cold fuel keeps colder than the air around it.',
    paragraphs: citeGeneralInformation(
      14,
      'Cold fuel can grow frost on top of the wing as well as beneath it.',
    ),
    cautions: citeTables(32, COLD_SOAKED_WING_TEXT),
  },
  {
    id: 'coldSoakedFuelFrost',
    title: 'Cold-soaked fuel frost (CSFF)',
    summary: 'Frost that forms over tanks of cold fuel.',
    paragraphs: citeGeneralInformation(
      42,
      'Taking off with it on the upper wing needs an exemption. The FAA has granted some for the Boeing 737-600 to -900 and the MAX 8 and 9.',
    ),
  },
  {
    id: 'frostPoint',
    title: 'Frost point',
    summary: 'The surface temperature at which moisture in the air settles as frost.',
    paragraphs: [
      ...citeGeneralInformation(
        14,
        'A METAR gives only the dew point. Below 0 °C the frost point is the warmer of the two, so frost starts before a surface cools to the dew point.',
      ),
      ...citeGeneralInformation(
        15,
        'Dew points of −5, −10, −20 and −40 °C mean frost points of −4.4, −8.9, −18.0 and −36.8 °C.',
      ),
    ],
  },
  {
    id: 'hoarFrost',
    title: 'Hoar frost',
    summary: 'Frost so thin that paint lines and lettering show through.',
    paragraphs: citeGeneralInformation(
      14,
      'It looks harmless, but it costs lift and adds a great deal of drag.',
    ),
  },
  {
    id: 'fluidFailure',
    title: 'Fluid failure',
    summary: 'The point at which the fluid can absorb no more precipitation.',
    paragraphs: [
      ...citeGeneralInformation(
        16,
        'The fluid loses its gloss and clouds over, and snow begins to lie in it and on it. Take-off is then not authorised.',
      ),
      ...citeGeneralInformation(
        6,
        'Type I fails first where thin structure holds little heat: leading edges, trailing edges and wingtips.',
      ),
    ],
  },
  {
    id: 'postDeIcingCheck',
    title: 'Post-de-icing check',
    summary: 'Confirms that the treatment left the critical surfaces clean.',
    paragraphs: citeGeneralInformation(
      38,
      'On an aircraft without slats and with rear turbine engines, it is done by sight and by touch where the flight manual says so.',
    ),
  },
  {
    id: 'preTakeOffCheck',
    title: 'Pre-take-off check',
    summary: 'The crew’s look at the aircraft before take-off, within the holdover time.',
    paragraphs: [
      ...citeTables(32, 'A holdover time is a planning figure. It does not replace this check.'),
      ...citeGeneralInformation(
        39,
        'Depending on the operator’s programme, a pilot does it by looking at the representative surfaces.',
      ),
    ],
  },
  {
    id: 'preTakeOffContaminationCheck',
    title: 'Pre-take-off contamination check',
    summary: 'The inspection that is needed once the holdover time is over.',
    paragraphs: [
      ...citeGeneralInformation(38, 'It has to fall in the last 5 minutes before take-off.'),
      ...citeGeneralInformation(
        40,
        'Look above all at the leading and trailing edges. On some aircraft the spoilers also show the state of the fluid.',
      ),
    ],
    cautions: citeGeneralInformation(
      19,
      'It is not authorised with an allowance time, which no check can lengthen.',
    ),
  },
  {
    id: 'tactileCheck',
    title: 'Tactile check',
    summary: 'Feeling a surface for ice that the eye can miss, such as clear ice.',
    paragraphs: citeGeneralInformation(
      38,
      'Hard-wing aircraft (no slats) with rear turbine engines should have one before a flight without precipitation whenever ice could be present: for example at 10 °C (50 °F) or colder with damp air or cold-soaked wings.',
      'They should also have one after de-icing, if the flight manual says so, and as part of a pre-take-off contamination check.',
    ),
  },
];
