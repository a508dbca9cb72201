import type { PassCounts } from '../../../types';
import { countTotal } from '../../history';
import { escapeHtml } from './html';
import { PDF_COLORS } from './styles';

const WIDTH = 630;
const HEIGHT = 130;
const PLOT_TOP = 14;
const BASELINE = 112;
const MAX_BAR_WIDTH = 44;
const MAX_LABEL_COUNT = 10;

export interface ChartColumn {
  label: string;
  totalText: string;
  counts: PassCounts;
}

function renderLabel(x: number, y: number, text: string): string {
  return `<text x="${x}" y="${y}">${escapeHtml(text)}</text>`;
}

/** Returns an SVG of stacked columns, with denied above passed. */
export function renderChart(columns: ChartColumn[]): string {
  const maxTotal = Math.max(
    1,
    ...columns.map(({ counts }) => countTotal(counts)),
  );
  const scale = (BASELINE - PLOT_TOP) / maxTotal;
  const step = WIDTH / columns.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, step * 0.7);
  const labelInterval = Math.ceil(columns.length / MAX_LABEL_COUNT);

  function renderColumn(column: ChartColumn, index: number): string {
    const center = (index + 0.5) * step;
    const passedTop = BASELINE - column.counts.passed * scale;
    const deniedTop = passedTop - column.counts.denied * scale;
    const renderBar = (top: number, bottom: number, fill: string): string =>
      `<rect x="${
        center - barWidth / 2
      }" y="${top}" width="${barWidth}" height="${
        bottom - top
      }" fill="${fill}"/>`;
    // Labels start at the second column, where they are not cut off.
    const hasLabel = index % labelInterval === 1 % labelInterval;
    return [
      renderBar(passedTop, BASELINE, PDF_COLORS.passed),
      renderBar(deniedTop, passedTop, PDF_COLORS.denied),
      deniedTop < BASELINE
        ? renderLabel(center, deniedTop - 3, column.totalText)
        : '',
      hasLabel ? renderLabel(center, BASELINE + 13, column.label) : '',
    ].join('');
  }

  return `<svg class="chart" viewBox="0 0 ${WIDTH} ${HEIGHT}" font-size="8" text-anchor="middle" fill="${
    PDF_COLORS.secondaryText
  }">
${columns.map(renderColumn).join('\n')}
<path d="M0 ${BASELINE}H${WIDTH}" stroke="${PDF_COLORS.border}"/>
</svg>`;
}
