// Preloaded into a server process, to start its clock at the instant in CLOCK_START.
const offsetMs = Date.parse(process.env.CLOCK_START!) - Date.now();
const getRealTime = Date.now;

Date.now = () => getRealTime() + offsetMs;
globalThis.Date = new Proxy(Date, {
  construct: (target, args, newTarget) =>
    Reflect.construct(target, args.length > 0 ? args : [Date.now()], newTarget),
});
