@page {
  size: letter;
  margin: 12mm;
}

body {
  margin: 0;
  font: 10pt 'Noto Sans', Helvetica, Arial, sans-serif;
}

section {
  display: flex;
  flex-wrap: wrap;
  gap: 5mm 10mm;
}

section + section {
  break-before: page;
}

h1,
p,
table {
  width: 100%;
  margin: 0;
}

h1 {
  font-size: 14pt;
}

table {
  border-collapse: collapse;
}

th,
td {
  padding: 2mm;
  border-bottom: 0.2mm solid #ccc;
  text-align: left;
}

pre {
  margin: 0;
}

/* ID-1, the size of a driver's license. */
.card {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  box-sizing: border-box;
  width: 85.6mm;
  height: 54mm;
  padding: 3mm 5mm;
  border: 0.2mm solid #888;
  border-radius: 3mm;
  break-inside: avoid;
}

.card header,
.card footer {
  font-size: 8pt;
}

.card header b {
  margin-right: 2mm;
}

.front pre {
  height: 32mm;
  column-count: 2;
  column-fill: auto;
  font: inherit;
  font-size: 9pt;
  font-weight: bold;
  line-height: 4.5mm;
}

/* The width of a passport, with 10 characters per inch. */
.passport {
  width: 125mm;
}

.passport pre {
  font: 12pt/6.35mm 'DejaVu Sans Mono', Menlo, monospace;
}
