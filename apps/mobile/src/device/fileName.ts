/** 60 characters of any script fit the 255 bytes that a file system allows. */
const LONGEST_STEM = 60;

/** A name that may hold an audit's title, made safe for any file system. */
export function safeFileName(name: string): string {
  const safe = name.replace(/[\p{Cc}/\\:*?"<>|%#]+/gu, '-').replace(/^[.\s]+/, '');
  const [, stem = '', extension = ''] = /^(.*?)(\.\w{1,5})?$/s.exec(safe) ?? [];
  return `${[...stem].slice(0, LONGEST_STEM).join('')}${extension}`;
}
