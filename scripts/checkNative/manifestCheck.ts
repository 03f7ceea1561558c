import { flattenElements, type XmlElement } from './xml';

/** The top-level elements of each group of manifests. */
interface Manifests {
  expected: XmlElement[];
  app: XmlElement[];
  modules: XmlElement[];
}

function describeElement({ tag, attributes }: XmlElement): string {
  const name = attributes['android:name'];
  return name === undefined ? `<${tag}>` : `<${tag} ${name}>`;
}

function isRemoval(element: XmlElement): boolean {
  return element.attributes['tools:node'] === 'remove';
}

function listRemovals(elements: XmlElement[]): string[] {
  return flattenElements(elements).filter(isRemoval).map(describeElement);
}

function omitElements(elements: XmlElement[], descriptions: string[]): XmlElement[] {
  return elements
    .filter((element) => !isRemoval(element) && !descriptions.includes(describeElement(element)))
    .map((element) => ({ ...element, children: omitElements(element.children, descriptions) }));
}

/** Elements with the same tag and name count as one, as they do in Gradle's manifest merger. */
function findMissingEntries(expectedElements: XmlElement[], elements: XmlElement[]): string[] {
  return expectedElements.flatMap((expected) => {
    const description = describeElement(expected);
    const name = expected.attributes['android:name'];
    const matches = elements.filter(
      ({ tag, attributes }) =>
        tag === expected.tag && (name === undefined || attributes['android:name'] === name),
    );
    if (matches.length === 0) return [`${description} is missing`];

    const attributeProblems = Object.entries(expected.attributes)
      .filter(([key, value]) => !matches.some(({ attributes }) => attributes[key] === value))
      .map(([key, value]) => `lacks ${key}="${value}"`);
    const children = matches.flatMap((match) => match.children);
    const childProblems = findMissingEntries(expected.children, children);
    return [...attributeProblems, ...childProblems].map((problem) => `${description} ${problem}`);
  });
}

function listPermissions(elements: XmlElement[]): string[] {
  return elements.filter(({ tag }) => tag === 'uses-permission').map(describeElement);
}

/**
 * Verifies that the manifests hold each expected entry and no other permission. Prebuild does not
 * merge the manifests of libraries, so a forbidden entry needs a removal in the app's own manifest.
 */
export function checkManifests({ expected, app, modules }: Manifests): string[] {
  const removals = listRemovals(app);
  const required = omitElements(expected, []);
  const declared = omitElements([...app, ...modules], removals);
  const allowedPermissions = listPermissions(required);

  return [
    ...findMissingEntries(required, declared),
    ...listRemovals(expected)
      .filter((entry) => !removals.includes(entry))
      .map((entry) => `${entry} is not removed with tools:node="remove"`),
    ...listPermissions(declared)
      .filter((permission) => !allowedPermissions.includes(permission))
      .map((permission) => `${permission} is not expected`),
  ];
}
