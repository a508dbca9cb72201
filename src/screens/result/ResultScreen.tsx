import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { selectOpenCheck } from '../../redux';
import { ResultPanel } from './ResultPanel';

export function ResultScreen(): ReactElement | null {
  const check = useSelector(selectOpenCheck);
  return check && <ResultPanel key={check.record.id} check={check} />;
}
