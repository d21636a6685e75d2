/** `handled` means that the system's share sheet opened, whatever the user then chose. */
export type ShareOutcome = 'handled' | 'copied' | 'failed';
