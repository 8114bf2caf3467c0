import type { ReactElement } from 'react';

import { createGate } from './src/application/session/gate.ts';
import { createDevice } from './src/device/index.ts';
import { Root } from './src/navigation/Root.tsx';
import { httpCalls } from './src/sync/httpCalls.ts';

const device = createDevice();
const gate = createGate({ device, connect: (serverUrl) => httpCalls(serverUrl, device.sendHttp) });
void gate.start();

export function App(): ReactElement {
  return <Root gate={gate} />;
}
