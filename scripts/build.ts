// Builds the steps that are named as arguments, or else those of a release.
import { assistantStep } from './build/assistantStep';
import { atlasStep } from './build/atlasStep';
import { devServerStep, serverStep } from './build/serverStep';
import { runStep, type Step } from './build/step';
import { devWebStep, webStep } from './build/webStep';
import { ToolError } from './commands';

/** The sequences run concurrently. The web app bundles a file that the atlas step writes. */
const SEQUENCES = [
  [atlasStep, webStep, devWebStep],
  [assistantStep, serverStep, devServerStep],
];

const stepNames = SEQUENCES.flat().map(({ name }) => name);
const devNames = [devWebStep.name, devServerStep.name];
const releaseNames = stepNames.filter((name) => !devNames.includes(name));
const requestedNames = process.argv.length > 2 ? process.argv.slice(2) : releaseNames;
const unknownName = requestedNames.find((name) => !stepNames.includes(name));
if (unknownName) {
  console.error(`There is no step "${unknownName}". Choose from ${stepNames.join(', ')}.`);
  process.exit(1);
}

async function runSequence(steps: Step[]): Promise<void> {
  try {
    for (const step of steps.filter(({ name }) => requestedNames.includes(name)))
      await runStep(step);
  } catch (error) {
    if (!(error instanceof ToolError)) throw error;
    console.error(`The build failed: ${error.message}.`);
    process.exitCode = 1;
  }
}

await Promise.all(SEQUENCES.map(runSequence));
