/** A regulation from lines of `[paragraph, depth, text]`, or of text alone. Its wording is invented. */
export function regulation(standardId, documentId, reference, lines = [], title = '') {
  const rows = lines.map((line) => (typeof line === 'string' ? [undefined, 0, line] : line));
  return {
    id: `${documentId}/${reference}`,
    standardId,
    documentId,
    version: 1,
    reference,
    title,
    kind: 'rule',
    ruleId: null,
    group: '',
    text: rows.map(([, , text = 'Sample']) => text).join('\n'),
    outline: rows.map(([paragraph, depth = 0, , kind]) => ({ depth, paragraph, kind })),
  };
}

/** Each document is named by its id. */
export function editionsOf(regulations) {
  return regulations.map(({ documentId }) => ({ documentId, name: documentId }));
}
