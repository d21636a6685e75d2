// Builds the steps that are named as arguments, or all of them.
import { assistantStep } from './build/assistantStep';
import { atlasStep } from './build/atlasStep';
import { serverStep } from './build/serverStep';
import { runStep } from './build/step';
import { webStep } from './build/webStep';
import { ToolError } from './commands';

const STEPS = [atlasStep, assistantStep, serverStep, webStep];

const known = STEPS.map(({ name }) => name);
const wanted = process.argv.length > 2 ? process.argv.slice(2) : known;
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
