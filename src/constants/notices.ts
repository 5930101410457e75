export type NoticeType = 'success' | 'warning' | 'error';

export const NOTICE_DURATION_MS: Record<NoticeType, number> = { success: 4_000, warning: 6_000, error: 6_000 };
