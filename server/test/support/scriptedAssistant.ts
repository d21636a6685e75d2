import type { Assistant, Turn } from '@daymark/assistant/assistant';
import type { DialogueMemory } from '@daymark/assistant/dialogue/memory';
import type { Situation } from '@daymark/assistant/situation';

/** Answers with whatever `next` holds, and records what it was last asked. */
export function createScriptedAssistant() {
  const script: {
    next: Partial<Turn>;
    heard?: Situation & { text: string; memory: DialogueMemory };
  } = { next: {} };
  const assistant: Assistant = {
    async reply(situation, text, memory) {
      script.heard = { ...situation, text, memory };
      return { reply: { topic: 'small-talk', text: 'Hello.' }, memory, ...script.next };
    },
  };
  return Object.assign(script, assistant);
}
