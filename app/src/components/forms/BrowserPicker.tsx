import type { CSSProperties, ReactNode } from 'react';
import { TYPE_SCALE, useActiveTheme } from '../../theme';

interface Props {
  type: 'date' | 'time';
  label: string;
  /** Empty while the input is incomplete. */
  value: string;
  onChange: (value: string) => void;
}

/** The browser's own date or time input, for the web twins of the pickers. */
export function BrowserPicker({ type, label, value, onChange }: Props): ReactNode {
  const { colors, radius, space, target, dark } = useActiveTheme();
  const style: CSSProperties = {
    fontFamily: TYPE_SCALE.name.fontFamily,
    fontSize: TYPE_SCALE.name.fontSize,
    boxSizing: 'border-box',
    width: '100%',
    minHeight: target.main,
    padding: `0 ${space.xs}px`,
    border: `1px solid ${colors.border}`,
    borderRadius: radius.input,
    background: colors.page,
    color: colors.text,
    colorScheme: dark ? 'dark' : 'light',
    textAlign: 'center',
  };
  return (
    <input
      type={type}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={style}
    />
  );
}
