/** Apart from the routes, so that the command can offer them without loading the gateway. */
export const EXPORT_NAMES = ['services', 'times', 'days', 'open'] as const;
export type ExportName = (typeof EXPORT_NAMES)[number];
