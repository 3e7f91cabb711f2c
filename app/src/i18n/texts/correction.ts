import { bilingual } from '../bilingual';

export const correction = bilingual(
  {
    ask: 'Ask for a correction',
    explanation: 'Tell the office how it really was. What you recorded stays as it is.',
    unrecordedHint: 'Tell the office of a shift or break that you did not record.',
    this: {
      shift: 'This shift',
      break: 'This break',
      activity: 'This activity',
      assignment: 'This assignment',
    },
    overlong:
      '{{what}} lasted {{duration}}. If that is wrong, tell the office when it really ended.',
    missing: 'Shift or break missing?',
    what: 'What is missing?',
    start: 'True start',
    end: 'True end',
    recorded: 'recorded {{time}}',
    duration: 'From start to end: {{duration}}',
    asked: 'Correction asked for',
    unsent: 'Not sent yet',
    unrecorded: '{{name}} not recorded',
  },
  {
    ask: 'Korrektur melden',
    explanation: 'Sagen Sie dem Büro, wie es wirklich war. Ihre Erfassung bleibt, wie sie ist.',
    unrecordedHint: 'Melden Sie dem Büro, was Sie nicht erfasst haben.',
    this: {
      shift: 'Dieser Dienst',
      break: 'Diese Pause',
      activity: 'Diese Tätigkeit',
      assignment: 'Dieser Einsatz',
    },
    overlong:
      '{{what}} dauerte {{duration}}. Falls das nicht stimmt, nennen Sie dem Büro das richtige Ende.',
    missing: 'Fehlt ein Dienst oder eine Pause?',
    what: 'Was fehlt?',
    start: 'Richtiger Beginn',
    end: 'Richtiges Ende',
    recorded: 'erfasst {{time}}',
    duration: 'Von Beginn bis Ende: {{duration}}',
    asked: 'Korrektur gemeldet',
    unsent: 'Noch nicht gesendet',
    unrecorded: '{{name}} nicht erfasst',
  },
);
