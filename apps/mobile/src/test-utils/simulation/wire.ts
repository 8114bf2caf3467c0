import { LinkFailure, Refusal, type ServerCalls } from '@audit/contracts';
import type { CallName } from '@audit/server/test-utils';

import { idle } from '../shortcuts.ts';

/** `late` times the caller out, and leaves the request to reach the server some time after. */
export const MISHAPS = ['lost', 'late', 'login_page', 'unavailable', 'too_large'] as const;
export type Mishap = (typeof MISHAPS)[number];

type Packet = {
  name: CallName;
  args: unknown[];
  /** Null once nobody waits for the reply. */
  caller: PromiseWithResolvers<unknown> | null;
  /** Set once the server has acted. */
  reply?: { value: unknown } | { refusal: Refusal };
};

export type Serve = (name: CallName, args: unknown[]) => Promise<unknown>;

/** One phone's link. A request or a reply moves only when the simulation moves it. */
export function createWire(serve: Serve, isOnline: () => boolean, note: (line: string) => void) {
  let packets: Packet[] = [];
  let life = { ended: false };

  function connect(): ServerCalls {
    const mine = life;
    const call = (name: CallName, args: unknown[]) => {
      if (mine.ended || !isOnline()) return Promise.reject(new LinkFailure('unreachable'));
      const caller = Promise.withResolvers<unknown>();
      packets.push({ name, args, caller });
      return caller.promise;
    };
    return new Proxy({} as ServerCalls, {
      get:
        (_calls, name: CallName) =>
        (...args: unknown[]) =>
          call(name, args),
    });
  }

  const awaited = () => packets.filter(({ caller }) => caller);
  const remove = (packet: Packet) => void packets.splice(packets.indexOf(packet), 1);

  async function arrive(packet: Packet): Promise<void> {
    packet.reply = await serve(packet.name, packet.args).then(
      (value) => ({ value }),
      (error: unknown) => {
        if (error instanceof Refusal) return { refusal: error };
        throw error;
      },
    );
  }

  /** Takes a request to the server, or a reply to the app. False when nothing is under way. */
  async function advance(choice = 0): Promise<boolean> {
    const waiting = awaited();
    const packet = waiting[choice % waiting.length];
    if (!packet) return false;
    if (!packet.reply) return arrive(packet).then(() => true);
    remove(packet);
    if ('value' in packet.reply) packet.caller?.resolve(packet.reply.value);
    else packet.caller?.reject(packet.reply.refusal);
    await idle();
    return true;
  }

  async function spoil(mishap: Mishap): Promise<void> {
    const [packet] = awaited();
    const caller = packet?.caller;
    if (!caller) return;
    note(`  ${packet.name} ${packet.reply ? 'reply' : 'request'}: ${mishap}`);
    const isLarge = (packet.args[1] as { changes?: unknown[] } | undefined)?.changes?.[1];
    if (mishap === 'late' && !packet.reply) packet.caller = null;
    else remove(packet);
    if (mishap === 'login_page') caller.resolve(undefined);
    else if (mishap === 'unavailable') caller.reject(new Refusal('server_fault'));
    else if (mishap === 'too_large' && isLarge && !packet.reply)
      caller.reject(new Refusal('too_large'));
    else caller.reject(new LinkFailure('timeout'));
    await idle();
  }

  return {
    connect,
    advance,
    spoil,
    isBusy: () => awaited().length > 0,
    async deliverStragglers(): Promise<void> {
      for (const packet of packets.filter(({ caller }) => !caller)) {
        note(`  a late ${packet.name} arrives`);
        remove(packet);
        await arrive(packet);
      }
    },
    /** The app is gone, but what it had sent may still arrive. */
    cut(): void {
      life.ended = true;
      life = { ended: false };
      packets = packets.filter(({ reply }) => !reply).map((sent) => ({ ...sent, caller: null }));
    },
  };
}
