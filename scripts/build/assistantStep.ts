import { runTool } from '../commands';
import type { Step } from './step';

const WRITER = './scripts/build/writeAssistant.ts';

export const assistantStep: Step = {
  name: 'assistant',
  label: "The Assistant's understanding",
  code: [WRITER],
  files: ['assistant/examples'],
  // In a process of its own, so that this one is free to keep the build's lock fresh.
  build: (outDir) => runTool('tsx', [WRITER, outDir]),
};
