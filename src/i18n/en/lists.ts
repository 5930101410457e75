export const lists = {
    period: 'Period',
    periodLabel: 'Period: {{range}}',
    presetDays: '{{count}} days',
    startDate: 'Start date',
    endDate: 'End date',
    datePlaceholder: 'DD/MM/YYYY',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    apply: 'Apply',
    changeDates: 'Change dates',
    outsideRange_one: '{{count}} pending transfer is outside these dates.',
    outsideRange_other: '{{count}} pending transfers are outside these dates.',
    show: 'Show',
    rangeErrors: {
        invalidStart: 'Enter a real start date as DD/MM/YYYY.',
        invalidEnd: 'Enter a real end date as DD/MM/YYYY.',
        endBeforeStart: 'The end date must be on or after the start date.',
        rangeTooLong: 'The period cannot be longer than 90 days.'
    },
    loadingMore: 'Loading more…',
    searchingPeriod: 'Searching the whole period…',
    nextPageFailed: 'Could not load more',
    searchIncomplete: 'These results may be incomplete',
    snapshotIncomplete: 'Connect to see the rest of this period.',
    noTransfers: 'No transfers in this period',
    noMatches: 'Nothing matches your search',
    noMatchesHint: 'The search covers {{range}}.'
};
