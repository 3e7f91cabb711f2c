// A terminal obeys control characters, and carers and clients' files can hold any.
const CONTROLS = /[^\P{Cc}\t\n\r]|\r(?=[^\n])/gu;

export function withoutControls(text: string): string {
  return text.replace(CONTROLS, '\uFFFD');
}

/** JSON escapes only the first 32 control characters by itself. */
export function jsonLine(value: unknown): string {
  const escape = (control: string): string => `\\u00${control.charCodeAt(0).toString(16)}`;
  return JSON.stringify(value).replace(CONTROLS, escape);
}

/** One line for the person at the terminal, apart from the command's output. */
export function tell(kind: 'error' | 'warning' | 'note', text: string): void {
  console.error(`${kind}: ${withoutControls(text.replace(/\s+/g, ' '))}`);
}
