function listMatches(sourceText: string, pattern: RegExp): string[] {
  return sourceText.match(pattern) ?? [];
}

/** Returns the abstract methods of the generated Java spec that the Kotlin module does not override. */
export function findMissingKotlinMethods(specText: string, moduleText: string): string[] {
  const overriddenNames = listMatches(moduleText, /(?<=override fun )\w+/g);
  const abstractNames = listMatches(specText, /(?<=public abstract \w+ )\w+(?=\()/g);
  return abstractNames.filter((name) => !overriddenNames.includes(name));
}

function listObjectiveCSignatures(sourceText: string): string[] {
  return listMatches(sourceText, /^- \([^;{]+/gm).map((signature) => signature.trim().replace(/\s+/g, ' '));
}

/** Returns the signatures in the generated protocol that the Objective-C++ module does not define. */
export function findMissingObjectiveCMethods(specText: string, moduleText: string): string[] {
  const definedSignatures = listObjectiveCSignatures(moduleText);
  return listMatches(specText, /@protocol.*?@end/gs)
    .flatMap(listObjectiveCSignatures)
    .filter((signature) => !definedSignatures.includes(signature));
}
