import { createStandIn, type StandIn, type StandInOptions } from './standIn.ts';
import { seedWorld } from './world.ts';

export { importRescue } from '../application/operations/rescue.ts';
export { change } from '../application/server.ts';
export { refreshAudits } from '../application/setup/auditContent.ts';
export * from '../application/setup/audits.ts';
export * from '../application/setup/content.ts';
export * from '../application/setup/people.ts';
export * from './standIn.ts';
export * from './world.ts';

export async function seededStandIn(
  options: StandInOptions & { itemCount?: number } = {},
): Promise<StandIn> {
  const { itemCount, ...rest } = options;
  const standIn = await createStandIn(rest);
  await seedWorld(standIn.server, { itemCount });
  return standIn;
}
