import type { ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';
import { LOGO_SVG } from '../../constants';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): ReactElement {
  return <SvgXml xml={LOGO_SVG} width={size} height={size} aria-hidden />;
}
