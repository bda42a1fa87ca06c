import { buildWebServer, exportWebBuild } from './web-build.ts';

const [port, backendUrl = ''] = process.argv.slice(2);
exportWebBuild();
const server = await buildWebServer(() => backendUrl);
await server.listen({ host: '127.0.0.1', port: Number(port) });
