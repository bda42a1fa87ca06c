import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

interface HubMockOptions {
  /** The first download is cut off after this many bytes. */
  interruptAfterBytes?: number;
  ignoresRange?: boolean;
}

interface HubMock {
  url: string;
  /** The `Range` header of each download request. */
  requestedRanges: (string | undefined)[];
  close(): void;
}

/** Serves `files` by file name on loopback, behind a redirect like the public hub's. */
export async function startModelHubMock(files: Record<string, Buffer>, options: HubMockOptions = {}): Promise<HubMock> {
  const requestedRanges: HubMock['requestedRanges'] = [];
  const server = createServer(({ url = '', headers: { range } }, response) => {
    const fileName = url.slice(url.lastIndexOf('/') + 1);
    const content = files[fileName];
    if (!content) return response.writeHead(403).end();
    if (!url.startsWith('/cdn/')) return response.writeHead(302, { location: `/cdn/${fileName}` }).end();
    requestedRanges.push(range);
    const offset = options.ignoresRange ? 0 : Number(range?.match(/\d+/)?.[0] ?? 0);
    response.writeHead(offset > 0 ? 206 : 200, { 'content-length': content.length - offset });
    if (options.interruptAfterBytes === undefined || requestedRanges.length > 1)
      return response.end(content.subarray(offset));
    response.write(content.subarray(0, options.interruptAfterBytes), () => setTimeout(() => response.destroy(), 500));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requestedRanges,
    close: () => server.close().closeAllConnections(),
  };
}
