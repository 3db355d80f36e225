import { runCommand } from '@/server/cli/runCommand';
import { buildPhoneBundles } from './phoneBundles';

const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|server)\//;

runCommand(async () => {
  for (const { platform, bytecodeMegabytes, sources } of await buildPhoneBundles()) {
    // Guards the check below against a change in how source maps write paths.
    if (!sources.includes('/index.ts')) {
      throw new Error(`The ${platform} source map does not list /index.ts`);
    }
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
    if (forbiddenSources.length > 0) {
      throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
    }
    console.log(
      `${platform}: ${bytecodeMegabytes.toFixed(2)} MB of bytecode, nothing from dev/, test/ or server/`,
    );
  }
});
