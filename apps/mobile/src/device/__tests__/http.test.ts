// Runs React Native's own XMLHttpRequest, with the test in the place of the native side.
import { gunzipSync } from 'node:zlib';
import { Platform } from 'react-native';

import type { HttpRequest } from '../../application/device.ts';
import { sendHttp } from '../http.ts';

type NativeRequest = [string, string, string, object, string, string, boolean, number, Created];
type Created = (id: number) => void;

const mockNative = {
  listeners: new Map<string, (args: unknown[]) => void>(),
  sent: {} as { headers: object; body: string | Uint8Array; incremental: boolean },
  aborted: false,
};

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  default: {
    addListener(name: string, listener: () => void) {
      mockNative.listeners.set(name, listener);
      return { remove: () => mockNative.listeners.delete(name) };
    },
    sendRequest(...[, , , headers, body, , incremental, , created]: NativeRequest) {
      mockNative.sent = { headers, body, incremental };
      created(1);
    },
    abortRequest: () => void (mockNative.aborted = true),
  },
}));

const native = (event: string, ...args: unknown[]) =>
  mockNative.listeners.get(event)?.([1, ...args]);

function send(request: Partial<HttpRequest> = {}) {
  const url = 'https://audits.example.com/sync/push';
  const usual = { method: 'POST', url, headers: {}, expect: 'text', stallMs: 1000 } as const;
  return sendHttp({ ...usual, ...request }).catch(({ kind }) => kind);
}

function reply(status: number, data: string) {
  native('didReceiveNetworkResponse', status, {});
  native('didReceiveNetworkData', data);
  native('didCompleteNetworkResponse', '', false);
}

beforeEach(() => {
  jest.useFakeTimers();
  mockNative.aborted = false;
  global.XMLHttpRequest = jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest',
  ).default;
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('any status is an answer, and leaves no timer behind', async () => {
  const answer = send({ deadlineMs: 10_000 });
  reply(503, 'down');
  expect(await answer).toEqual({ status: 503, body: 'down' });
  expect(jest.getTimerCount()).toBe(0);
});

test('bytes go and come back as bytes', async () => {
  const jpeg = Uint8Array.from([0xff, 0xd8, 0x00, 0x80]);
  const answer = send({ body: jpeg, expect: 'bytes' });
  reply(200, Buffer.from(jpeg).toString('base64'));
  expect(mockNative.sent.body).toEqual(jpeg);
  expect(await answer).toEqual({ status: 200, body: jpeg });
});

test('a network error is an unreachable server', async () => {
  const answer = send();
  native('didCompleteNetworkResponse', 'Connection refused', false);
  expect(await answer).toBe('unreachable');
});

test('a transfer that keeps moving, either way, is not cut', async () => {
  const received: number[] = [];
  const answer = send({ body: 'photo', onProgress: (bytes) => received.push(bytes) });
  for (const sent of [1, 2, 3]) {
    jest.advanceTimersByTime(900);
    native('didSendNetworkData', sent, 3);
  }
  native('didReceiveNetworkResponse', 200, {});
  for (const count of [2, -1]) {
    jest.advanceTimersByTime(900);
    native('didReceiveNetworkIncrementalData', 'ab', count, -1);
  }
  native('didCompleteNetworkResponse', '', false);
  expect(mockNative.sent.incremental).toBe(true);
  expect(await answer).toEqual({ status: 200, body: 'abab' });
  expect(received).toEqual([2, 4]);
});

test('a transfer that has stopped is cut', async () => {
  const answer = send();
  jest.advanceTimersByTime(1000);
  expect([await answer, mockNative.aborted]).toEqual(['timeout', true]);
});

test('a deadline cuts even a transfer that moves', async () => {
  const answer = send({ deadlineMs: 1500 });
  jest.advanceTimersByTime(900);
  native('didSendNetworkData', 1, 3);
  jest.advanceTimersByTime(600);
  expect(await answer).toBe('timeout');
});

test.each([
  ['ios', (body: Uint8Array) => gunzipSync(body).toString()],
  ['android', (body: Uint8Array) => body],
] as const)('on %s, a body is gzipped exactly once', async (system, asText) => {
  jest.replaceProperty(Platform, 'OS', system);
  const answer = send({ body: '{"é":1}', gzip: true });
  reply(200, '');
  await answer;
  expect(mockNative.sent.headers).toEqual({ 'content-encoding': 'gzip' });
  expect(asText(mockNative.sent.body as Uint8Array)).toBe('{"é":1}');
});
