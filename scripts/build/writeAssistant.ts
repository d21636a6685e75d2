import { buildAssistant } from '@daymark/assistant/build/buildAssistant';

const [outDir] = process.argv.slice(2);
if (!outDir) throw new Error("Name the folder to write the Assistant's model to");

await buildAssistant({ outDir });
