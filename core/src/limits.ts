/** What the gateway accepts. The rules keep a carer inside these, so no record is refused for size. */
export const LIMITS = {
  outboxBodyBytes: 256 * 1024,
  batchBodyBytes: 1024 * 1024,
  itemsPerBatch: 200,
  strokesSvgLength: 64 * 1024,
  servicesPerAssignment: 100,
  timeEntriesPerAssignment: 100,
  textLength: 4000,
  nameLength: 200,
  idLength: 100,
  quantity: 100_000,
} as const;
