import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpoExport } from './expoCli';

const PLATFORMS = ['android', 'ios'];

export interface PhoneBundle {
  platform: string;
  bytecodeMegabytes: number;
  /** The bundled files, as `/`-prefixed paths from the project root. */
  sources: string[];
}

async function readBundle(outputDirectory: string, platform: string): Promise<PhoneBundle> {
  const metadata = JSON.parse(await readFile(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bytecodePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const { sources } = JSON.parse(await readFile(`${bytecodePath}.map`, 'utf8'));
  const { size } = await stat(bytecodePath);
  return { platform, bytecodeMegabytes: size / 1e6, sources };
}

/** Builds the release bundles of the phone entry as Hermes bytecode. Needs no phone SDK. */
export async function buildPhoneBundles(): Promise<PhoneBundle[]> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'shiftworth-bundles-'));
  try {
    const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    await runExpoExport([...platformArgs, '--source-maps', '--output-dir', outputDirectory]);
    return await Promise.all(PLATFORMS.map((platform) => readBundle(outputDirectory, platform)));
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}
