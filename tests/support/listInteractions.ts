import { RefreshControl } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import type { FakeServer } from '../../dev/fakeServer';
import { createSpbTransfer } from '../../dev/server/fixtures';
import { advanceTimers, pressButton, waitForRequestsToSettle } from './interactions';
import { renderApp } from './renderApp';

/** Pending transfers of today, named "Supplier 1" and so on. */
export function createNumberedTransfers(rowCount: number) {
    return Array.from({ length: rowCount }, (_, index) =>
        createSpbTransfer({ beneficiaryName: `Supplier ${index + 1}` })
    );
}

/** Renders the app and opens the SPB list, once it shows the first of `transfers`. */
export async function renderSpbList(
    transfers: ReturnType<typeof createNumberedTransfers>,
    options?: Parameters<typeof renderApp>[0]
) {
    const app = await renderApp({ records: { spb: transfers }, ...options });
    await pressButton('SPB to Send');
    await screen.findAllByText(transfers[0].beneficiaryName);
    return app;
}

/** Rows are 100 points high under Jest. */
export function scrollToRow(rowIndex: number) {
    fireEvent.scroll(screen.getAllByText(/^Supplier/)[0], {
        nativeEvent: {
            contentOffset: { x: 0, y: rowIndex * 100 },
            contentSize: { width: 400, height: 0 },
            layoutMeasurement: { width: 400, height: 900 }
        }
    });
}

/** The gesture has no role or label. The topmost screen's control is the last one. */
export function pullToRefresh() {
    fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
}

/** Leaves the request that `startRead` triggers unanswered until it times out. Later requests are answered. */
export async function timeOutRead(server: FakeServer, startRead: () => unknown) {
    await waitForRequestsToSettle(server);
    const hold = server.holdRequests({ stage: 'request', count: 1 });
    await startRead();
    await hold.waitForRequest();
    await advanceTimers(REQUEST_TIMEOUT_MS);
}
