import type { ActivityType, TimeEntry } from '@social-care-shift/core';
import type { LucideIcon } from 'lucide-react-native';
import Car from 'lucide-react-native/icons/car';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Coffee from 'lucide-react-native/icons/coffee';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';

export const ENTRY_ICONS: Record<TimeEntry['kind'] | ActivityType, LucideIcon> = {
  shift: Timer,
  break: Coffee,
  assignment: ClipboardCheck,
  activity: Ellipsis,
  travel: Car,
  documentation: FileText,
  team_meeting: Users,
  other: Ellipsis,
};
