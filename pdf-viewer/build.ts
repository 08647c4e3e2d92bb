/** Builds the viewer, the pdf.js worker and their data files into one offline HTML page. */
import { mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const OUTPUT_PATH = path.join(__dirname, '../assets/generated/pdf-viewer.html');
const PDFJS_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));
const RESOURCE_DIRECTORIES = ['cmaps', 'standard_fonts', 'wasm'];
const RESOURCE_PATTERN = /\.(bcmap|pfb|ttf|wasm)$/;

// No directive allows a network request, whatever a PDF contains.
const CONTENT_SECURITY_POLICY = [
    "default-src 'none'",
    "script-src 'unsafe-inline' 'wasm-unsafe-eval' blob:",
    "style-src 'unsafe-inline'",
    'worker-src blob:',
    'img-src data: blob:',
    'font-src data: blob:',
].join('; ');

const bundleEntry = (fileName: string): string =>
    buildSync({
        entryPoints: [path.join(__dirname, 'src', fileName)],
        bundle: true,
        minify: true,
        write: false,
        format: 'iife',
        target: ['safari16.4', 'chrome111'],
        loader: { '.svg': 'dataurl', '.gif': 'dataurl' },
        // pdf.js reads import.meta only in its Node code paths.
        logOverride: { 'empty-import-meta': 'silent' },
    })
        .outputFiles.map((file) => file.text)
        .join('');

const renderResource = (name: string, content: Buffer): string =>
    `<script type="application/octet-stream" id="${name}">${content.toString('base64')}</script>`;

const renderResourceDirectory = (directory: string): string[] =>
    readdirSync(path.join(PDFJS_DIRECTORY, directory))
        .filter((fileName) => RESOURCE_PATTERN.test(fileName))
        .map((fileName) => `${directory}/${fileName}`)
        .map((name) => renderResource(name, readFileSync(path.join(PDFJS_DIRECTORY, name))));

const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>PDF</title>
<style>${bundleEntry('viewer.css')}</style>
</head>
<body>
<div id="container" tabindex="0"><div class="pdfViewer"></div></div>
${RESOURCE_DIRECTORIES.flatMap(renderResourceDirectory).join('\n')}
${renderResource('worker.js', Buffer.from(bundleEntry('worker.ts')))}
<script>${bundleEntry('main.ts')}</script>
</body>
</html>
`;

// The rename keeps a running Metro server from reading a partial file.
mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(`${OUTPUT_PATH}.tmp`, html);
renameSync(`${OUTPUT_PATH}.tmp`, OUTPUT_PATH);
