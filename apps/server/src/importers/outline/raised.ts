const [PLAIN, RAISED] = ['0123456789+-−()n', '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁽⁾ⁿ'];

/** Superscript text, so that 10 to the 6th does not read as 106. */
export function raised(text: string): string {
  if (/^[+−-]\p{L}+$/u.test(text)) return `^${text}`;
  if (!/^[\d+−()n\s,-]+$/.test(text)) return text;
  return [...text].map((character) => RAISED[PLAIN.indexOf(character)] ?? character).join('');
}
