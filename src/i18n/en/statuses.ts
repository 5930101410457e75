export const statuses = {
    unconfirmed: 'Unconfirmed',
    spb: {
        pending: 'Pending',
        approved: 'Approved',
        sent: 'Sent',
        completed: 'Completed',
        canceled: 'Canceled',
        error: 'Error',
        unknown: 'Unknown'
    },
    pix: {
        pending: 'Pending',
        processing: 'Processing',
        paid: 'Paid',
        failed: 'Failed',
        canceled: 'Canceled',
        unknown: 'Unknown'
    },
    settlement: {
        active: 'Settled',
        canceled: 'Canceled',
        unknown: 'Unknown'
    }
};
