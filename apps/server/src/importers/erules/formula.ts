import { childOf, elementsOf, plainText, type XmlElement } from '../files/xml.ts';

/** An Office formula on one line: without its bar, the fraction 1/2 would read as 12. */
export function formulaText(element: XmlElement | undefined): string {
  if (!element || element.name.endsWith('Pr')) return '';
  const part = (name: string): string => formulaText(childOf(element, name));
  const grouped = (text: string): string => (/^[\p{L}\d.]*$/u.test(text) ? text : `(${text})`);
  const setting = (name: string, usual: string): string =>
    childOf(element, `${element.name}Pr`, name)?.attributes.val ?? usual;
  const inner = (separator = ''): string =>
    elementsOf(element).map(formulaText).filter(Boolean).join(separator);

  switch (element.name) {
    case 't':
      return plainText(element);
    case 'f':
      return `(${grouped(part('num'))}/${grouped(part('den'))})`;
    case 'rad':
      return `${part('deg')}√(${part('e')})`;
    case 'd':
      return setting('begChr', '(') + inner(', ') + setting('endChr', ')');
    case 'nary':
      return setting('chr', '∫') + inner(' ');
    case 'sub':
    case 'sup': {
      const text = inner();
      return text && `${element.name === 'sub' ? '_' : '^'}${grouped(text)} `;
    }
    default:
      return inner();
  }
}
