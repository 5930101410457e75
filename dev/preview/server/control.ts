import type { RequestListener } from 'node:http';
import { json } from 'node:stream/consumers';

import type { FakeServer } from '../../fakeServer';
import type { FakeClock } from '../../standIns/fakeClock';
import { FAULT_PRESETS, type FaultName } from '../faultPresets';
import type { ServerCommand, ServerStatus } from '../protocol';
import { restrictToOwnOrigin } from './originGuard';

/** Applies the panel's commands to `fakeServer`, whose `getTime` must be that of `clock`. */
export function createControlListener(fakeServer: FakeServer, clock: FakeClock): RequestListener {
    let faultName: FaultName = 'None';

    function selectFault(selectedName: FaultName) {
        const fault = FAULT_PRESETS[selectedName];
        faultName = selectedName;
        fakeServer.clearFaults();
        if (fault) {
            fakeServer.addFault(fault);
        }
    }

    function runCommand(command: ServerCommand): void {
        switch (command.type) {
            case 'getStatus':
                return;
            case 'setFault':
                return selectFault(command.faultName);
            case 'setNextPixResult':
                return fakeServer.setNextPixResult(command.result);
            case 'expireSessions':
                return fakeServer.expireSessions();
            case 'unlockPin':
                return fakeServer.unlockPin();
            case 'advanceClock':
                return clock.advance(command.durationMs);
            case 'reset':
                selectFault('None');
                clock.advance(-clock.getOffsetMs());
                return fakeServer.reset();
        }
    }

    return restrictToOwnOrigin(async (request, response) => {
        runCommand((await json(request)) as ServerCommand);
        const status: ServerStatus = { url: fakeServer.url, faultName, clockOffsetMs: clock.getOffsetMs() };
        response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(status));
    });
}
