import assert from 'node:assert';

import { COMPANIES } from '../../../dev/server/fixtures';
import {
    getAttempts,
    getConfirmedAttempts,
    getEarlierAttempts,
    isApplied,
    isRunningAt,
    type Attempt,
    type History,
    type Report
} from '../simulation/history';
import type { Simulation } from '../simulation/simulation';

/** Matches `<globalId>:<status>` when the record's action took effect. */
const SUCCESS_PATTERN = /\|(spb\|\w+:(approved|sent|completed)|pix\|\w+:paid|settlement\|\w+:canceled)$/;
/** The wording that reports a state and does not claim that the user caused it. */
const STATE_REPORT_PATTERN = / is now /;
const BATCH_SUMMARY_PATTERN = /(\d+)(?: of (\d+))? transfers? approved/;

function getRunningConfirmations(history: History, report: Report) {
    return history.confirmations.filter(
        (confirmation) =>
            isRunningAt(confirmation, report) &&
            confirmation.kind === 'single' &&
            confirmation.items[0].globalId === report.subject?.globalId
    );
}

function getRunningAttempts(history: History, report: Report): Attempt[] {
    return getRunningConfirmations(history, report).flatMap((item) => getConfirmedAttempts(history, item));
}

/** Whether the attempt was applied, or met a conflict because an earlier attempt from this phone was. */
function hasTakenEffect(history: History, attempt: Attempt): boolean {
    const isConflict = attempt.handled?.status === 409;
    return isApplied(attempt) || (isConflict && getEarlierAttempts(history, attempt).some((item) => isApplied(item)));
}

export function assertSuccessIsApplied({ history }: Simulation) {
    for (const report of history.reports.filter(({ notice }) => notice.type === 'success')) {
        const { subject, notice, index } = report;
        if (BATCH_SUMMARY_PATTERN.test(notice.message)) {
            continue;
        }
        assert(
            SUCCESS_PATTERN.test(`${subject?.globalId}:${subject?.serverStatus}`),
            `"${notice.message}" is a success, but the server's status is ${subject?.serverStatus}`
        );
        assert(
            STATE_REPORT_PATTERN.test(notice.message) ||
                getRunningAttempts(history, report).some((attempt) => isApplied(attempt, index)),
            `"${notice.message}" credits the user, but the server did not apply their request`
        );
    }
}

/** Rechecked after every command, since a request can be applied after its failure was reported. */
export function assertFailureIsNotApplied({ history }: Simulation) {
    for (const report of history.reports.filter(({ notice }) => notice.type === 'error')) {
        const { subject, notice } = report;
        // A payment that the bank refused is applied, and is a failure.
        if (!subject || (subject.serverStatus === 'failed' && notice.message.endsWith(' failed'))) {
            continue;
        }
        const attempts =
            getRunningConfirmations(history, report).length > 0
                ? getRunningAttempts(history, report)
                : getAttempts(history, subject.globalId).filter(({ sent }) => sent.index < report.index);
        assert(
            !attempts.some((attempt) => hasTakenEffect(history, attempt)),
            `"${notice.message}" is an error, but the server applied ${subject.globalId}`
        );
    }
}

export function assertBatchResultsMatchServer({ history }: Simulation) {
    for (const confirmation of history.confirmations) {
        confirmation.batchResults?.forEach(({ status }, index) => {
            const { globalId } = confirmation.items[index];
            const attempt = getConfirmedAttempts(history, confirmation).find(({ targetId }) => targetId === globalId);
            const isCorrect = {
                approved: attempt && isApplied(attempt, confirmation.finished?.index),
                alreadyApproved: attempt?.handled?.status === 409,
                rejected: attempt && !hasTakenEffect(history, attempt),
                notSent: !attempt || !hasTakenEffect(history, attempt),
                unconfirmed: attempt
            }[status];
            assert(
                isCorrect,
                `${globalId} is listed as ${status}, but the server answered ${attempt?.handled?.status}`
            );
        });
    }
}

export function assertBatchSummaryMatchesServer({ history }: Simulation) {
    for (const report of history.reports) {
        const { type, message } = report.notice;
        const reportedCount = BATCH_SUMMARY_PATTERN.exec(message)?.[1];
        if (reportedCount === undefined) {
            continue;
        }
        const batches = history.confirmations.filter((item) => item.kind === 'batch' && isRunningAt(item, report));
        const isCorrect = batches.some((batch) => {
            const appliedCount = getConfirmedAttempts(history, batch).filter((item) => isApplied(item)).length;
            const unreportedCount = appliedCount - Number(reportedCount);
            const isCountCorrect = unreportedCount === 0 || (unreportedCount === 1 && message.includes('may have'));
            return isCountCorrect && (type !== 'success' || appliedCount === batch.items.length);
        });
        assert(isCorrect, `"${message}" differs from what the server applied`);
    }
}

/** Holds across a company switch too. Only the end of the session or of the process cancels a report. */
export function assertEveryRequestIsReported({ history }: Simulation) {
    for (const confirmation of history.confirmations) {
        const { kind, items, started, finished } = confirmation;
        if (finished?.sessionId === started.sessionId && getConfirmedAttempts(history, confirmation).length > 0) {
            const isReported = history.reports
                .filter((report) => isRunningAt(confirmation, report))
                .some(({ notice, subject }) =>
                    kind === 'batch'
                        ? BATCH_SUMMARY_PATTERN.test(notice.message)
                        : subject?.globalId === items[0].globalId
                );
            assert(isReported, `The request for ${items[0].globalId} ended without a notice`);
        }
    }
}

export function assertNoticeNamesOtherCompany({ history }: Simulation) {
    for (const { notice, subject, session } of history.reports) {
        const company = COMPANIES.find(({ id }) => id === subject?.companyId && id !== session?.selectedCompanyId);
        assert(!company || notice.message.includes(company.name), `"${notice.message}" does not name ${company?.name}`);
    }
}
