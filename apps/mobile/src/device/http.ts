import { LinkFailure } from '@audit/contracts';
import { gzipSync, strToU8 } from 'fflate';
import { Platform } from 'react-native';

import type { HttpRequest, HttpResponse } from '../application/device.ts';

/**
 * On Android, React Native gzips a text body that carries `content-encoding`, and drops that header
 * from a binary one. On iOS it leaves a body that is already gzipped as it is.
 */
function bodyOf({ body, gzip }: HttpRequest): string | Uint8Array<ArrayBuffer> | null {
  const zipHere = gzip && typeof body === 'string' && Platform.OS !== 'android';
  const sent = zipHere ? gzipSync(strToU8(body), { level: 3 }) : body;
  return (sent as string | Uint8Array<ArrayBuffer> | undefined) ?? null;
}

/** On XMLHttpRequest, because `fetch` cannot tell a slow upload from a dead one. */
export function sendHttp(request: HttpRequest): Promise<HttpResponse> {
  const { method, url, headers, expect, stallMs, deadlineMs, onProgress } = request;
  const xhr = new XMLHttpRequest();
  let stall: ReturnType<typeof setTimeout> | undefined;
  let deadline: typeof stall;

  return new Promise<HttpResponse>((resolve, reject) => {
    const unreachable = (): void => reject(new LinkFailure('unreachable'));
    function giveUp(): void {
      reject(new LinkFailure('timeout'));
      xhr.abort();
    }
    function moved(): void {
      clearTimeout(stall);
      stall = setTimeout(giveUp, stallMs);
    }

    xhr.upload.onprogress = moved;
    xhr.onprogress = ({ loaded }) => {
      moved();
      // Android has no count for text that it unzips as it arrives.
      onProgress?.(loaded < 0 ? xhr.responseText.length : loaded);
    };
    xhr.onload = () =>
      resolve({
        status: xhr.status,
        body: expect === 'text' ? xhr.responseText : new Uint8Array(xhr.response),
      });
    xhr.onerror = xhr.onabort = xhr.ontimeout = unreachable;

    try {
      xhr.open(method, url);
    } catch {
      return unreachable();
    }
    xhr.responseType = expect === 'text' ? 'text' : 'arraybuffer';
    xhr.withCredentials = false;
    for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);
    if (request.gzip) xhr.setRequestHeader('content-encoding', 'gzip');
    moved();
    if (deadlineMs !== undefined) deadline = setTimeout(giveUp, deadlineMs);
    xhr.send(bodyOf(request));
  }).finally(() => {
    clearTimeout(stall);
    clearTimeout(deadline);
  });
}
