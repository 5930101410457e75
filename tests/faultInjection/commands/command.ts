import type { Simulation } from '../simulation/simulation';
import { waitUntilIdle } from '../simulation/waitUntilIdle';
import { environmentCommands } from './environmentCommands';
import { recordCommands } from './recordCommands';
import { sessionCommands } from './sessionCommands';

const COMMAND_HANDLERS = { ...recordCommands, ...sessionCommands, ...environmentCommands };

export type CommandName = keyof typeof COMMAND_HANDLERS;

export type CommandOptions<Name extends CommandName> =
    Parameters<(typeof COMMAND_HANDLERS)[Name]> extends [Simulation, infer Options] ? Options : object;

/** Plain data, so that a counterexample can be pasted into regressions.test.ts. */
export type Command = { [Name in CommandName]: { name: Name } & CommandOptions<Name> }[CommandName];

/** Resolves when the app is idle, which may be while it waits for a late response or a slow write. */
export async function runCommand(simulation: Simulation, command: Command) {
    const handleCommand = COMMAND_HANDLERS[command.name] as (simulation: Simulation, command: Command) => unknown;
    await handleCommand(simulation, command);
    await waitUntilIdle();
}
