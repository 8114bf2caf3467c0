const PARAGRAPHS = '(?:(?: ?(?:[;,&–-]|and|to))? ?\\([a-zA-Z\\d]{1,4}\\))*';
/** 145.A.30, ADR.OR.D.005A, ATM/ANS.OR.B.005, 25J901, 20-115D or E 510. */
const CODE =
  '(?:CS[ -](?:[A-Z]{1,6} )?|[A-Z]{1,5} (?=\\d))?(?=[\\w./-]*\\d)[A-Z\\d][\\w/-]*(?:\\.[\\w/-]+)*';
const NUMBER = '(?:[IVX]+[a-z]?|[A-Z]\\d*|\\d+[a-zA-Z]?)(?:\\.\\d+)*(?![\\w])';
const DIVISION = `(?:Article|ARTICLE|Appendix|APPENDIX|Annex|ANNEX|Attachment|Subpart|Section|Table) ${NUMBER}`;
const PART = '\\(?Part[ -][A-Z\\d][\\w./-]*\\)?';
const COMPANION = '(?:AMC|GM)(?: ?(?:No\\.? ?)?\\d{1,2}[a-z]?(?= ))?(?: to)?[ -]';
const TARGET = `(?:${COMPANION})?(?:${DIVISION}(?: ${PART})?|${PART}|${CODE})${PARAGRAPHS}`;
const REFERENCE = new RegExp(`^${TARGET}(?: (?:to|of) ${TARGET}){0,3}(?=$|[ :.—–])`);

/** Splits "AMC1 ADR.OR.B.040(a);(b) Changes" in two. The reference is empty where there is none. */
export function splitTopicTitle(sourceTitle: string): { reference: string; title: string } {
  const reference = REFERENCE.exec(sourceTitle.slice(0, 200))?.[0] ?? '';
  return { reference, title: sourceTitle.slice(reference.length).replace(/^[ :.—–-]+/, '') };
}
