import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { build, type OutputFile } from 'esbuild';
import { minify } from 'terser';

import { colours, typeScale } from '@/constants/theme';

const SOURCE_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../dist/viewer');
const ICON_PATH = path.resolve(__dirname, '../../assets/icon.svg');
const PIXELS_PER_REM = 16;

/** Writes the fonts, and one HTML file with the script and style inline, which saves a round trip. */
export async function buildViewer(): Promise<void> {
  const { outputFiles } = await build({
    absWorkingDir: SOURCE_DIRECTORY,
    entryPoints: ['main.ts', 'styles/main.css'],
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome108', 'firefox121', 'ios15.4'],
    loader: { '.ttf': 'file' },
    assetNames: 'assets/[name]-[hash]',
    publicPath: '/',
    charset: 'utf8',
  });

  const style = inlineThemeValues(getText(outputFiles, '.css'));
  // Terser's output gzips 6% smaller than esbuild's.
  const { code: script = '' } = await minify(getText(outputFiles, '.js'), {
    ecma: 2020,
    compress: { passes: 2 },
  });
  const page = await renderPage(script, style);
  await mkdir(path.join(OUTPUT_DIRECTORY, 'assets'), { recursive: true });
  await writeFile(path.join(OUTPUT_DIRECTORY, 'index.html'), page);
  for (const font of outputFiles.filter((file) => file.path.endsWith('.ttf'))) {
    await writeWithCompressedCopies(font.path, font.contents);
  }
}

function getText(outputFiles: OutputFile[], extension: string): string {
  const outputFile = outputFiles.find((file) => file.path.endsWith(extension));
  if (!outputFile) throw new Error(`esbuild produced no ${extension} file`);
  return outputFile.text;
}

/** Replaces each `var()` that names a theme value. A type size becomes `size/line-height`. */
function inlineThemeValues(style: string): string {
  const values = new Map<string, string>(Object.entries(colours));
  for (const [name, [fontSize, lineHeight]] of Object.entries(typeScale)) {
    values.set(name, `${fontSize / PIXELS_PER_REM}rem/${lineHeight / PIXELS_PER_REM}rem`);
  }
  return style.replace(
    /var\(--([\w-]+)\)/g,
    (reference, name: string) => values.get(name) ?? reference,
  );
}

async function renderPage(script: string, style: string): Promise<string> {
  const template = await readFile(path.join(SOURCE_DIRECTORY, 'index.html'), 'utf8');
  const icon = await readFile(ICON_PATH, 'utf8');
  const values: Record<string, string> = {
    policy: renderContentSecurityPolicy(script, style),
    iconUrl: `data:image/svg+xml,${encodeURIComponent(icon)}`,
    style: `<style>${style}</style>`,
    script: `<script>${script}</script>`,
  };
  // The server fills in `{{preview}}` for each request.
  return template
    .replace(/\s+/g, ' ')
    .replace(/ ?([<>]|\/>) ?/g, '$1')
    .replace(/{{(\w+)}}/g, (placeholder, name: string) => values[name] ?? placeholder);
}

function renderContentSecurityPolicy(script: string, style: string): string {
  return [
    "default-src 'none'",
    `script-src ${renderHashSource(script)}`,
    `style-src ${renderHashSource(style)}`,
    "connect-src 'self'",
    "font-src 'self'",
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

function renderHashSource(content: string): string {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`;
}

async function writeWithCompressedCopies(
  filePath: string,
  content: string | Uint8Array,
): Promise<void> {
  await writeFile(filePath, content);
  await writeFile(`${filePath}.gz`, gzipSync(content, { level: constants.Z_BEST_COMPRESSION }));
  await writeFile(`${filePath}.br`, brotliCompressSync(content));
}
