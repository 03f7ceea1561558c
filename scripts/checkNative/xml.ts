import { XML } from 'expo/config-plugins';
import { z } from 'zod';

export interface XmlElement {
  tag: string;
  attributes: Record<string, string>;
  children: XmlElement[];
}

// Expo's parser puts attributes under `$` and text under `_`, and reduces an element without
// attributes or children to its text.
const nodeSchema = z.union([
  z.string(),
  z.looseObject({ $: z.record(z.string(), z.string()).default({}) }),
]);

function createElement(tag: string, value: unknown): XmlElement {
  const node = nodeSchema.parse(value);
  if (typeof node === 'string') return { tag, attributes: {}, children: [] };
  const children = Object.entries(node).flatMap(([childTag, childValues]) =>
    Array.isArray(childValues) ? childValues.map((child) => createElement(childTag, child)) : [],
  );
  return { tag, attributes: node.$, children };
}

/** Returns the children of the root element of each document in `files`. */
export async function parseTopLevelElements(files: { text: string }[]): Promise<XmlElement[]> {
  const documents = await Promise.all(files.map(({ text }) => XML.parseXMLAsync(text)));
  return documents
    .flatMap((document) => Object.entries(document))
    .flatMap(([tag, root]) => createElement(tag, root).children);
}

/** Returns `elements` and all their descendants. */
export function flattenElements(elements: XmlElement[]): XmlElement[] {
  return elements.flatMap((element) => [element, ...flattenElements(element.children)]);
}
