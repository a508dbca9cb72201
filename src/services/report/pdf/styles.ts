export const PDF_COLORS = {
  passed: '#3E9F4B',
  denied: '#B3151B',
  secondaryText: '#5B615C',
  border: '#D5D8D5',
};

// iOS lays a Letter page out at 765 by 990 pixels and Android at 816 by 1056,
// so the 30-day report must stay under 990 pixels in height.
export const PDF_STYLES = `
@page { size: letter; margin: 0; }
* { box-sizing: border-box; margin: 0; }
body {
  padding: 40px 48px 0;
  font: 12px/1.3 -apple-system, Roboto, 'Noto Sans', Arial, sans-serif;
  color: #0B0F0C;
  background: #FFFFFF;
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
body.dense { padding-top: 32px; font-size: 10.5px; }
header { display: flex; align-items: center; }
header svg { width: 4.4em; height: 4.4em; margin-right: 1.2em; }
header div { flex: 1; }
h1 { font-size: 2em; line-height: 1.15; }
h2 { font-size: 1.15em; }
.period { font-size: 1.25em; color: ${PDF_COLORS.secondaryText}; }
.brand { font-size: 1.25em; }
.tiles { display: flex; margin: 1.5em -0.3em 0; }
.tile { flex: 1; margin: 0 0.3em; padding: 0.7em 0.8em; border-radius: 0.9em; background: #F4F5F4; }
.tile b { display: block; font-size: 1.9em; line-height: 1.2; }
.tile span { color: ${PDF_COLORS.secondaryText}; }
.passed { color: #1E7A33; }
.denied { color: ${PDF_COLORS.denied}; }
.overridden { margin-top: 0.6em; padding: 0.5em 0.8em; border-radius: 0.7em; background: #FFF3D9; color: #6B4500; }
.chart-title { display: flex; align-items: baseline; margin: 1.3em 0 0.4em; }
.chart-title h2 { flex: 1; }
.chart-title span { margin-left: 1.2em; }
.chart { display: block; width: 100%; }
table { width: 100%; margin-top: 1em; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 0.55em 0.6em; text-align: right; }
.dense td { padding-top: 1px; padding-bottom: 1px; }
th:first-child, td:first-child { width: 21%; text-align: left; white-space: nowrap; }
thead th { border-bottom: 1px solid #0B0F0C; }
tbody tr:nth-child(even) { background: #F4F5F4; }
.sum th { border-top: 1px solid #0B0F0C; background: #FFFFFF; }
footer { margin-top: 1em; font-size: 0.9em; color: ${PDF_COLORS.secondaryText}; }
footer p { margin-top: 0.4em; }
`;
