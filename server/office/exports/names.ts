export const EXPORT_NAMES = ['services', 'times', 'days', 'open'] as const;
export type ExportName = (typeof EXPORT_NAMES)[number];
