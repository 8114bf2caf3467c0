import type { Organisation } from '@audit/contracts';
import { createContext, useContext, useSyncExternalStore, type Context } from 'react';

import type { Gate } from '../application/session/gate.ts';
import type { Signal, Workspace } from '../application/workspace.ts';

export const GateContext = createContext<Gate | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);
export const OrganisationContext = createContext<Organisation | null>(null);

function useProvided<Value>(context: Context<Value | null>, name: string): Value {
  const value = useContext(context);
  if (!value) throw new Error(`This screen was shown without ${name}.`);
  return value;
}

export function useGate(): Gate {
  return useProvided(GateContext, 'the app');
}

export function useWorkspace(): Workspace {
  return useProvided(WorkspaceContext, 'a signed-in user');
}

export function useOrganisation(): Organisation {
  return useProvided(OrganisationContext, 'a chosen organisation');
}

export function useSignal<Value>(signal: Signal<Value>): Value {
  return useSyncExternalStore(signal.subscribe, signal.get);
}

export function useOnline(): boolean {
  const { network } = useGate().device;
  return useSyncExternalStore(network.onChange, () => network.current().online);
}
