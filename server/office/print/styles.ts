const FONT = "Inter, 'Segoe UI', Helvetica, Arial, sans-serif";

/** Black on white and A4, so that nothing depends on colour once it is printed or faxed. */
export const STYLES = `
@page { size: A4; margin: 12mm 18mm 16mm; font: 8.5pt ${FONT}; color: #57504a; }
* { box-sizing: border-box; margin: 0; }
body { max-width: 174mm; margin: 0 auto; font: 10pt/1.4 ${FONT}; color: #1c1917; background: #fff; overflow-wrap: anywhere; font-variant-numeric: tabular-nums; }
@media screen { body { max-width: calc(174mm + 32px); padding: 32px 16px; } article ~ article { margin-top: 16mm; } }
article ~ article { break-before: page; }
header { display: flex; justify-content: space-between; align-items: end; gap: 8mm; padding-bottom: 3mm; border-bottom: 2px solid #b45309; }
header p { text-align: right; font-weight: 600; }
h1 { flex: none; font-size: 20pt; line-height: 1.1; }
h2 { margin: 6mm 0 1mm; font-size: 11pt; break-after: avoid; }
dl { display: grid; grid-template-columns: repeat(3, 1fr); gap: 3mm 6mm; margin-top: 5mm; }
dt, th, small, footer { font-size: 8.5pt; font-weight: 400; color: #57504a; }
dd b, small { display: block; }
table { width: 100%; border-collapse: collapse; font: inherit; }
th, td { padding: 1.4mm 4mm 1.4mm 0; border-bottom: 1px solid #d6cfc4; text-align: left; vertical-align: top; overflow-wrap: break-word; }
tr > :last-child { padding-right: 0; text-align: right; white-space: nowrap; }
tfoot { display: table-row-group; font-weight: 700; }
tr, .signature, footer { break-inside: avoid; }
ul { padding-left: 5mm; }
.sheets { table-layout: fixed; }
.sheets > * > tr > td:only-child { padding: 0; border: 0; text-align: left; white-space: normal; overflow-wrap: anywhere; }
.sheets > thead > tr > td:only-child { padding-bottom: 5mm; font-size: 8.5pt; color: #57504a; }
.sheets > tbody > tr { break-inside: auto; }
.alert { margin-top: 5mm; padding: 2.5mm 4mm; border: 2px solid #a31515; border-radius: 2mm; font-weight: 700; color: #a31515; }
.signature { display: grid; grid-template-columns: 2fr 1fr; gap: 6mm; }
.signature dl { grid-template-columns: 1fr; align-content: start; margin: 0; }
.pad { display: grid; place-items: center; height: 44mm; border: 1px solid #8c8379; border-radius: 2mm; font-size: 12pt; font-weight: 600; }
.pad svg { width: 100%; height: 42mm; }
.by-day, .visits, .services { table-layout: fixed; }
.services th:first-child { width: 28mm; }
.services th:last-child { width: 32mm; }
.by-day tbody { break-inside: avoid; }
.by-day .days > * { padding: 0.8mm 0; border: 1px solid #d6cfc4; font-size: 7pt; text-align: center; white-space: normal; }
.by-day .weekend { background: #efebe4; print-color-adjust: exact; }
.by-day .service td { padding-top: 2mm; padding-bottom: 0.6mm; font-size: 9pt; vertical-align: bottom; }
.visits { font-size: 9pt; }
.visits th:nth-child(1), .visits th:nth-child(2) { width: 24mm; }
.visits th:nth-child(3) { width: 16mm; }
.visits th:last-child { width: 42mm; }
.visits tr > * { padding: 1mm 2mm 1mm 0; }
.visits tr > :last-child { text-align: left; white-space: normal; }
.visits small { font-size: 7.5pt; }
.visits svg { display: block; max-width: 100%; height: 10mm; }
.visits path { stroke-width: 0.8px; vector-effect: non-scaling-stroke; }
footer { margin-top: 7mm; padding-top: 3mm; border-top: 1px solid #8c8379; }
footer b, footer code { display: block; color: #1c1917; font-size: 9pt; }
footer p + p { margin-top: 2mm; }
`;
