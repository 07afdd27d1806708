/** An entry of `notices` in licences.json, which `npm run licences` generates. */
export interface LicenceNotice {
  name: string;
  /** An SPDX expression, for example "MIT". */
  licence: string;
  /** The licence text, as indexes into the `paragraphs` that all notices share. */
  paragraphIndexes: number[];
}
