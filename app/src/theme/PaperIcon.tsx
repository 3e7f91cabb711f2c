import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

const ICONS: Record<string, LucideIcon> = {
  check: Check,
  close: X,
  'checkbox-marked': SquareCheck,
  'checkbox-blank-outline': Square,
};

interface Props {
  name: string;
  color: string;
  size: number;
}

/** Stands in for the icon font that Paper asks for by name; metro.config.js makes the swap. */
export default function PaperIcon({ name, color, size }: Props): ReactNode {
  const Icon = ICONS[name];
  return Icon && <Icon color={color} size={size} />;
}
