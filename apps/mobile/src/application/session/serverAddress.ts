import { Refusal } from '@audit/contracts';

const ADDRESS = /^(?:(https?):\/\/)?(\[[\da-f:]+\]|[\w.-]+)(:\d{1,5})?(\/[^\s?#]*)?$/i;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** One spelling for each server, since the address also names the user's database. */
export function serverAddress(typed: string, isDevelopment: boolean): string {
  const [, typedScheme, typedHost, port = '', path = ''] = ADDRESS.exec(typed.trim()) ?? [];
  if (!typedHost) {
    throw new Refusal('invalid', 'Enter the server address, such as audits.example.com.');
  }
  const host = typedHost.toLowerCase();
  const isLoopback = LOOPBACK.test(host);
  const scheme = typedScheme?.toLowerCase() ?? (isLoopback ? 'http' : 'https');
  if (scheme === 'http' && !isLoopback && !isDevelopment) {
    throw new Refusal('invalid', 'Use an https:// address. Plain HTTP would expose your password.');
  }
  const usualPort = scheme === 'https' ? ':443' : ':80';
  return `${scheme}://${host}${port === usualPort ? '' : port}${path.replace(/\/+$/, '')}`;
}
