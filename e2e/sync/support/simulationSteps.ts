import fc from 'fast-check';

const PHONE_COUNT = 3;

/** Few targets, so that phones often write the same record. */
export const SHARED_TARGET_COUNT = 3;

const phoneIndex = fc.nat({ max: PHONE_COUNT - 1 });

const writeStep = fc.record({
  kind: fc.constantFrom('createEntry', 'saveEntry', 'deleteEntry', 'saveLimitSet'),
  phoneIndex,
  targetIndex: fc.nat({ max: SHARED_TARGET_COUNT - 1 }),
});

/** What happens at one request of a sync. A write happens while the response is in transit. */
const interruption = fc.record({
  requestIndex: fc.nat({ max: 3 }),
  event: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom('dropRequest', 'dropResponse', 'restart') },
    { weight: 1, arbitrary: writeStep },
  ),
});

const syncStep = fc.record({
  kind: fc.constant('sync' as const),
  phoneIndex,
  interruption: fc.option(interruption, { freq: 3 }),
});

const phoneStep = fc.record({
  kind: fc.constantFrom('disconnect', 'reconnect', 'restart'),
  phoneIndex,
});

export const simulationStep = fc.oneof(
  { weight: 5, arbitrary: writeStep },
  { weight: 4, arbitrary: syncStep },
  { weight: 1, arbitrary: phoneStep },
);

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type WriteStep = ValueOf<typeof writeStep>;
export type Interruption = ValueOf<typeof interruption>;
export type SimulationStep = ValueOf<typeof simulationStep>;
