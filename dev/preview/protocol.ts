import type { PixResult } from '../server/wireTypes';
import type { FaultName } from './faultPresets';

export const PROXY_PATH = '/__preview/proxy';
export const CONTROL_PATH = '/__preview/control';

/**
 * Carries the proxied request's or response's metadata, so that the browser adds none of its own headers to the
 * request and never acts on the response's status, cookies or content type.
 */
export const METADATA_HEADER = 'x-preview-metadata';

export interface RequestMetadata {
    url: string;
    method: string;
    headers: [string, string][];
}

export interface ResponseMetadata {
    /** The URL after redirects. */
    url: string;
    status: number;
    headers: [string, string][];
}

export function encodeMetadata(metadata: RequestMetadata | ResponseMetadata): string {
    return encodeURIComponent(JSON.stringify(metadata));
}

export function decodeMetadata(headerValue: string): unknown {
    return JSON.parse(decodeURIComponent(headerValue));
}

export type ServerCommand =
    | { type: 'getStatus' | 'expireSessions' | 'unlockPin' | 'reset' }
    | { type: 'setFault'; faultName: FaultName }
    | { type: 'setNextPixResult'; result: PixResult }
    | { type: 'advanceClock'; durationMs: number };

/** The response to every `ServerCommand`. */
export interface ServerStatus {
    url: string;
    faultName: FaultName;
    clockOffsetMs: number;
}
