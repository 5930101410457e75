import type { Connection } from '@/api/request';
import type { ThunkContext } from '@/redux/types';

export function createConnection({ services, i18n }: ThunkContext, apiUrl: string, accessToken?: string): Connection {
    return { fetch: services.fetch, language: i18n.language, apiUrl, accessToken };
}
