import type { DownloadRequest, DownloadResponse, FileService } from '@/services/platformServices';
import type { RunTransfer } from './fakeNetwork';

export interface SharedFile {
    relativePath: string;
    mimeType: string;
    bytes: Uint8Array<ArrayBuffer>;
}

type ShareHandler = (file: SharedFile) => Promise<void> | void;

interface FakeFiles extends FileService {
    /** Every file given to the share sheet, oldest first. */
    sharedFiles: SharedFile[];
    /** Relative paths of the stored files, partial ones included. */
    getPaths: () => string[];
    /** `share` settles as `handler` does. */
    setShareHandler: (handler: ShareHandler) => void;
}

function concatenateChunks(chunks: Uint8Array[]) {
    const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
    let offset = 0;
    for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
    }
    return bytes;
}

export function createFakeFiles(runTransfer: RunTransfer): FakeFiles {
    const chunksByPath = new Map<string, Uint8Array[]>();
    const sharedFiles: SharedFile[] = [];
    let handleShare: ShareHandler | undefined;

    async function saveResponse(response: Response, request: DownloadRequest): Promise<DownloadResponse> {
        const metadata = { statusCode: response.status, contentType: response.headers.get('Content-Type') };
        if (!response.ok || !response.body) {
            return { ...metadata, bytesWritten: 0, errorBody: await response.text() };
        }
        // The file exists before its first chunk, so an interrupted download leaves a partial file, as on Android.
        const chunks: Uint8Array[] = [];
        chunksByPath.set(request.relativePath, chunks);
        const reader = response.body.getReader();
        let bytesWritten = 0;
        for (let result = await reader.read(); !result.done; result = await reader.read()) {
            chunks.push(result.value);
            bytesWritten += result.value.length;
            request.onProgress(bytesWritten);
        }
        return { ...metadata, bytesWritten };
    }

    return {
        sharedFiles,
        download(request) {
            const abortController = new AbortController();
            const { signal } = abortController;
            const response = runTransfer(new Request(request.url, { headers: request.headers, signal }), (received) =>
                saveResponse(received, request)
            ).catch((error: unknown) =>
                // A canceled download never settles, as can happen on iOS.
                signal.aborted ? new Promise<never>(() => {}) : Promise.reject(error)
            );
            return { response, cancel: () => abortController.abort() };
        },
        async share({ relativePath, mimeType }) {
            // react-native-share parses the path as a URL, so `#` and `?` truncate it.
            const parsedPath = relativePath.replace(/[#?].*/, '');
            const chunks = chunksByPath.get(parsedPath);
            if (!chunks) {
                throw new Error(`Cannot share "${relativePath}": no file at "${parsedPath}"`);
            }
            const file = { relativePath, mimeType, bytes: concatenateChunks(chunks) };
            sharedFiles.push(file);
            await handleShare?.(file);
        },
        async remove(relativePath) {
            chunksByPath.delete(relativePath);
        },
        async removeAll() {
            chunksByPath.clear();
        },
        getPaths: () => [...chunksByPath.keys()],
        setShareHandler(handler) {
            handleShare = handler;
        }
    };
}
