import { noticesReducer, showNotice } from './noticesSlice';

function getQueuedMessages(...actions: ReturnType<typeof showNotice>[]) {
    return actions.reduce(noticesReducer, []).map(({ message }) => message);
}

test('a notice replaces an ordinary one', () => {
    expect(getQueuedMessages(showNotice('error', 'first'), showNotice('success', 'second'))).toEqual(['second']);
});

test("a notice waits behind an action's result", () => {
    expect(getQueuedMessages(showNotice('success', 'paid', 'a'), showNotice('error', 'failed', 'b'))).toEqual([
        'paid',
        'failed'
    ]);
});

test('a newer result for the same record replaces the older one', () => {
    expect(getQueuedMessages(showNotice('warning', 'unknown', 'a'), showNotice('success', 'paid', 'a'))).toEqual([
        'paid'
    ]);
});
