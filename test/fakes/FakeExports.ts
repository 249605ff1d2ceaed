import type { DownloadResponse, ExportFile, ExportsAdapter } from '../../src/platform/PlatformAdapters';

interface FakeFile {
  readonly fileName: string;
  text: string;
  state: 'open' | 'shared' | 'deleted';
}

interface ScriptedResponse {
  readonly status?: number;
  readonly headers?: Record<string, string>;
  readonly chunks: readonly string[];
  /** What follows the chunks. The default is `complete`. */
  readonly ending?: 'complete' | 'connectionLost' | 'stalled';
}

/** Responds to each download with `response`, and records the requests and the files. */
export class FakeExports implements ExportsAdapter {
  response: ScriptedResponse = { chunks: ['header\r\n', 'row\r\n'] };
  readonly requestedUrls: string[] = [];
  readonly files: FakeFile[] = [];

  readonly fetchStream: ExportsAdapter['fetchStream'] = (url, { signal }) => {
    this.requestedUrls.push(url);
    const { status = 200, ending = 'complete' } = this.response;
    const headers: Record<string, string> = { 'content-type': 'text/csv', ...this.response.headers };
    const chunks = [...this.response.chunks];
    const read = (): Promise<ReadableStreamReadResult<Uint8Array>> =>
      new Promise((resolve, reject) => {
        const chunk = chunks.shift();
        if (chunk !== undefined) resolve({ done: false, value: Buffer.from(chunk) });
        else if (ending === 'complete') resolve({ done: true, value: undefined });
        else if (ending === 'connectionLost') reject(new Error('Connection lost'));
        else signal.addEventListener('abort', () => reject(new Error('Aborted')));
      });
    return Promise.resolve<DownloadResponse>({
      status,
      headers: { get: (name) => headers[name] ?? null },
      json: () => Promise.resolve(chunks.join('')).then((text): unknown => JSON.parse(text)),
      body: { getReader: () => ({ read }) },
    });
  };

  readonly createFile = (fileName: string): ExportFile => {
    const file: FakeFile = { fileName, text: '', state: 'open' };
    this.files.push(file);
    return {
      appendBytes: (bytes) => void (file.text += Buffer.from(bytes).toString()),
      shareFile: () => Promise.resolve(void (file.state = 'shared')),
      deleteFile: () => void (file.state = 'deleted'),
    };
  };
}
