// Serves a web export on loopback, as a static host would: a route gets index.html.
import { createReadStream, existsSync, statSync } from 'node:fs';
import { createServer } from 'node:http';
import { extname, join, normalize, resolve } from 'node:path';

const TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
  '.wasm': 'application/wasm',
};

const root = resolve(process.env.WEB_EXPORT_DIR ?? 'dist');
const index = join(root, 'index.html');

if (!existsSync(index)) {
  console.error(`${root} holds no web export. Make one with: npx expo export -p web`);
  process.exit(1);
}

createServer((request, response) => {
  const path = join(root, normalize(request.url.split('?')[0].replaceAll('%40', '@')));
  const file = extname(path) ? path : index;
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) return response.writeHead(404).end();
  response.writeHead(200, { 'content-type': TYPES[extname(file)] ?? 'application/octet-stream' });
  createReadStream(file).pipe(response);
}).listen(Number(process.env.WEB_PORT ?? 8199), '127.0.0.1');
