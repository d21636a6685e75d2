/** A reason not to start that the operator can put right, so it is shown without a stack. */
export class StartupError extends Error {}
