import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { readText } from './check';

export interface XmlElement {
  name: string;
  attributes: Record<string, string>;
  children: XmlElement[];
}

/** With `preserveOrder`, a node is `{ [name]: children, ':@': attributes }`. */
type ParsedNode = { ':@'?: Record<string, string> } & Record<string, unknown>;

const parser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  preserveOrder: true,
});

function toElements(nodes: ParsedNode[]): XmlElement[] {
  return nodes.flatMap(({ ':@': attributes = {}, ...content }) =>
    Object.entries(content).flatMap(([name, children]) =>
      Array.isArray(children)
        ? { name, attributes, children: toElements(children) }
        : [],
    ),
  );
}

function flattenElements(elements: XmlElement[]): XmlElement[] {
  return elements.flatMap(element => [
    element,
    ...flattenElements(element.children),
  ]);
}

/** Returns every element at any depth. Throws when the XML is malformed. */
export function readElements(filePath: string): XmlElement[] {
  const xml = readText(filePath);
  const validation = XMLValidator.validate(xml);
  if (validation !== true) {
    throw new Error(`${filePath}:${validation.err.line} ${validation.err.msg}`);
  }
  return flattenElements(toElements(parser.parse(xml)));
}

export function findElements(filePath: string, name: string): XmlElement[] {
  return readElements(filePath).filter(element => element.name === name);
}

export function getAndroidName({ attributes }: XmlElement): string {
  return attributes['android:name'] ?? '';
}
