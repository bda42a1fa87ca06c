import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { ListRow } from './list-row';
import { useColors } from './theme';
import { Touchable } from './touchable';

const ICONS = { radio: [Circle, CircleCheck], checkbox: [Square, SquareCheck] } as const;

interface ChoiceRowProps {
  role: keyof typeof ICONS;
  title: string;
  subtitle?: string;
  value?: string;
  isChecked: boolean;
  onPress: () => void;
}

/** A list row that is a radio button or a checkbox. */
export function ChoiceRow({ role, isChecked, onPress, ...rowProps }: ChoiceRowProps): ReactNode {
  const colors = useColors();
  const Icon = ICONS[role][isChecked ? 1 : 0];
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={() => onPress()}>
      <ListRow {...rowProps} leading={<Icon size={24} color={colors[isChecked ? 'accent' : 'fieldBorder']} />} />
    </Touchable>
  );
}
