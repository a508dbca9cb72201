import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTheme, type ColorName } from '../../themes';
import type { Outcome } from '../../types';

const ICONS: Record<Outcome, { Icon: LucideIcon; colorName: ColorName }> = {
  pass: { Icon: CircleCheck, colorName: 'green' },
  underage: { Icon: OctagonX, colorName: 'red' },
  expired: { Icon: TriangleAlert, colorName: 'amber' },
};

interface OutcomeIconProps {
  outcome: Outcome;
  size?: number;
  color?: string;
}

export function OutcomeIcon({
  outcome,
  size = 26,
  color,
}: OutcomeIconProps): ReactElement {
  const { colors } = useTheme();
  const { Icon, colorName } = ICONS[outcome];
  return <Icon size={size} color={color ?? colors[colorName]} />;
}
