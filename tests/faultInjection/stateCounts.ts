import {
    getAttempts,
    getEarlierAttempts,
    isApplied,
    isRejected,
    type Attempt,
    type History
} from './simulation/history';

/** How often one sequence reached each state that the invariants are about. */
export function countStates(history: History): Record<string, number> {
    const { exchanges, confirmations, reports } = history;
    const countAttempts = (isMatch: (attempt: Attempt) => unknown) => getAttempts(history).filter(isMatch).length;
    const countApplied = (pathSuffix: string) =>
        countAttempts((attempt) => isApplied(attempt) && attempt.request.path.endsWith(pathSuffix));
    const countNotices = (pattern: RegExp) => reports.filter(({ notice }) => pattern.test(notice.message)).length;

    return {
        requests: exchanges.length,
        confirmations: confirmations.length,
        doubleTaps: confirmations.filter(({ tapCount }) => tapCount > 1).length,
        appliedApprovals: countApplied('/approve'),
        appliedPayments: countApplied('/pay'),
        appliedCancellations: countApplied('/cancel'),
        rejections: countAttempts((attempt) => isRejected(attempt)),
        unknownOutcomes: countAttempts(({ abandoned }) => abandoned),
        abortedActions: countAttempts(({ abandoned }) => abandoned?.cause === 'abort'),
        restartsInFlight: countAttempts(({ abandoned }) => abandoned?.cause === 'restart'),
        lateApplications: countAttempts(
            (attempt) => attempt.abandoned && isApplied(attempt) && !isApplied(attempt, attempt.abandoned.index)
        ),
        retriesAfterHold: countAttempts((attempt) =>
            getEarlierAttempts(history, attempt).some((item) => item.abandoned)
        ),
        resolutionsByRead: countNotices(/ is now /),
        stoppedBatches: confirmations.filter((item) => item.batchResults && item.authorizedCount < item.items.length)
            .length,
        failedActionWrites: countNotices(/could not save a record/),
        expiredSessions: countNotices(/^Session expired/),
        resultsForOtherCompany: reports.filter(
            ({ subject, session }) => subject && subject.companyId !== session?.selectedCompanyId
        ).length,
        responsesForOtherUser: exchanges.filter(
            ({ sent, received }) =>
                sent.session && received?.session && received.session.username !== sent.session.username
        ).length,
        responsesForOtherServer: exchanges.filter(
            ({ apiUrl, received }) => received?.session && received.session.apiUrl !== apiUrl
        ).length,
        trustedSignIns: exchanges.filter(({ request, tokenOwner }) => request.path === '/login' && tokenOwner).length
    };
}
