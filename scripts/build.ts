// Builds the steps that are named as arguments, or else those of a release.
import { assistantStep } from './build/assistantStep';
import { atlasStep } from './build/atlasStep';
import { serverStep } from './build/serverStep';
import { runStep } from './build/step';
import { devWebStep, webStep } from './build/webStep';
import { ToolError } from './commands';

const RELEASE = [atlasStep, assistantStep, serverStep, webStep];
const STEPS = [...RELEASE, devWebStep];

const known = STEPS.map(({ name }) => name);
const wanted = process.argv.length > 2 ? process.argv.slice(2) : RELEASE.map(({ name }) => name);
const unknown = wanted.find((name) => !known.includes(name));
if (unknown) {
  console.error(`There is no step "${unknown}". Choose from ${known.join(', ')}.`);
  process.exit(1);
}

try {
  for (const step of STEPS.filter(({ name }) => wanted.includes(name))) await runStep(step);
} catch (error) {
  if (!(error instanceof ToolError)) throw error;
  console.error(`The build failed: ${error.message}.`);
  process.exitCode = 1;
}
