/**
 * The digests of the printed notes that are known to need no new field in the dataset, by topic.
 * A new or reworded note has another digest and stops the extraction; docs/dataset.md says what to do then.
 */
export const REVIEWED_NOTES: Record<string, string[]> = {
  'Reference to another page': ['7cc91ba2', '5e5e624a', '333f1821', 'bad19908'],
  'Adjusted table for extended flaps': ['ed46ee94', '60b3c344'],
  'LOUT applies': ['72eb2349', 'f241dc31'],

  // Holdover tables
  'Fluid and dilution must be listed': ['c2195061', '8de69c79', 'ddad6317'],
  'Type I freezing point buffer': ['eb3d816c'],
  'Frost: coldest temperature applies': ['e319c8a6'],
  'Type III: brand known, unheated': ['60044afa', 'd506e923'],
  'Freezing mist and ice crystals': ['038b360d', 'df7af942', 'b3425cbc'],
  'Snow intensity by visibility': ['356214cf'],
  'Identifying freezing drizzle': ['636350c0'],
  'Snow with rain': ['894884e2'],
  'Weather without a time': ['50816b3e', '2299320f', '4105d3ed', 'fba8c214'],
  'Choosing the speed class': ['a7382f8c', 'c4c2bb82'],

  // Allowance tables
  'Undiluted, validated fluids only': ['82fa412f', '9d93292d', '7a948047', 'a3a4a90e', '6806531b'],
  '90-minute rule': ['631091c9', '3c43871b'],
  'Small hail': ['29eb24dc', '616d4ad1', '338b52fa'],

  // Visibility table
  'Which visibility to use': ['47561df7', '17a315f2', '39d6aeb8', 'ab684e79'],
  'Visibility example': ['b4d4c788', '86852c65'],

  // Fluid lists
  'Scope of the tests': ['1f1c1cb8', 'c2ecfe70', '86d5863e', 'a7cd6e3b'],
  'Glycol abbreviations': ['3edab649'],
  'Test expiry': ['4f9de772', '69dfa3c2', 'a6e8c219', 'c28e0741'],
  'LOUT definition': ['50a13213', 'd0bba693', '26e818d8', 'e65bb238'],
  'Type I dilution': ['2e595a45', 'b423a48d', '8edd3976'],
  'Viscosity limits and methods': ['2ffa217f', '824be687', 'e436a7f1'],
  'Fluid qualified under another name': ['5c2eb38f', '2888aa6b', 'fdf6a82c', '2a0a54e7', '94f884cd'],
};
