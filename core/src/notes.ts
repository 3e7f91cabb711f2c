import { LIMITS } from './limits';
import { changeUnsigned, isViolation, withEntry, type Rule, type Violation } from './work';

export function noteAssignment(assignmentId: string, text: string): Rule {
  return changeUnsigned(assignmentId, (record) => withNote(record, text));
}

export function noteEntry(entryId: string, text: string): Rule {
  return (work) => {
    const entry = work.entries[entryId];
    if (!entry) return { violation: 'no_such_time' };
    const noted = withNote(entry, text);
    if (isViolation(noted)) return noted;
    return noted === entry ? work : withEntry(work, noted);
  };
}

export function withNote<Noted extends { note?: string }>(
  thing: Noted,
  text: string,
): Noted | Violation {
  const note = text.trim() || undefined;
  if (note && note.length > LIMITS.textLength) return { violation: 'text_too_long' };
  return note === thing.note ? thing : { ...thing, note };
}
