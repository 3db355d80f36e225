import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { payCaseSchema } from '../payCases/payCaseSchema';
import { runPayCase } from '../payCases/runPayCase';

function describeIssue(issue: z.core.$ZodIssue): string {
  const validationCode = issue.code === 'custom' ? issue.params?.validationCode : undefined;
  const path = z.core.toDotPath(issue.path);
  return [path, validationCode ?? issue.message].filter(Boolean).join(': ');
}

function describeError(error: unknown): string {
  if (error instanceof z.ZodError) {
    return error.issues.map(describeIssue).join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}

function runCaseFile(path: string): unknown[] {
  // TextDecoder drops a byte order mark, which JSON.parse rejects.
  const cases: unknown = JSON.parse(
    new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path)),
  );
  if (!Array.isArray(cases)) {
    throw new Error('expected a JSON array of cases');
  }
  return cases.map((payCase, index) => {
    try {
      return runPayCase(payCaseSchema.parse(payCase));
    } catch (error) {
      throw new Error(`case ${index + 1}: ${describeError(error)}`);
    }
  });
}

const paths = process.argv.slice(2);
if (paths.length !== 1) {
  console.error('Usage: npm run -s pay-case -- FILE');
  process.exit(2);
}
try {
  console.log(JSON.stringify(runCaseFile(paths[0]), null, 2));
} catch (error) {
  console.error(`${paths[0]}: ${describeError(error)}`);
  process.exitCode = 1;
}
