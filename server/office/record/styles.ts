/** Black on white and A4, so that nothing depends on colour once it is printed or faxed. */
export const STYLES = `
@page { size: A4; margin: 16mm 18mm; }
* { box-sizing: border-box; margin: 0; }
body { max-width: 174mm; margin: 0 auto; font: 10pt/1.4 Inter, 'Segoe UI', Helvetica, Arial, sans-serif; color: #1c1917; background: #fff; overflow-wrap: anywhere; font-variant-numeric: tabular-nums; }
@media screen { body { max-width: calc(174mm + 32px); padding: 32px 16px; } }
article + article { break-before: page; margin-top: 12mm; }
header { display: flex; justify-content: space-between; align-items: end; gap: 8mm; padding-bottom: 3mm; border-bottom: 2px solid #b45309; }
header p { text-align: right; font-weight: 600; }
h1 { flex: none; font-size: 20pt; line-height: 1.1; }
h2 { margin: 6mm 0 1mm; font-size: 11pt; break-after: avoid; }
dl { display: grid; grid-template-columns: repeat(3, 1fr); gap: 3mm 6mm; margin-top: 5mm; }
dt, th, small, footer { font-size: 8.5pt; font-weight: 400; color: #57504a; }
dd b, small { display: block; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 1.4mm 4mm 1.4mm 0; border-bottom: 1px solid #d6cfc4; text-align: left; vertical-align: top; overflow-wrap: break-word; }
tr > :last-child { padding-right: 0; text-align: right; white-space: nowrap; }
tfoot { display: table-row-group; font-weight: 700; }
tr, .signature, footer { break-inside: avoid; }
ul { padding-left: 5mm; }
.note { white-space: pre-wrap; }
.alert { margin-top: 5mm; padding: 2.5mm 4mm; border: 2px solid #a31515; border-radius: 2mm; font-weight: 700; color: #a31515; }
.signature { display: grid; grid-template-columns: 2fr 1fr; gap: 6mm; }
.signature dl { grid-template-columns: 1fr; align-content: start; margin: 0; }
.pad { display: grid; place-items: center; height: 44mm; border: 1px solid #8c8379; border-radius: 2mm; font-size: 12pt; font-weight: 600; }
.pad svg { width: 100%; height: 42mm; }
footer { margin-top: 7mm; padding-top: 3mm; border-top: 1px solid #8c8379; }
footer b, footer code { display: block; color: #1c1917; font-size: 9pt; }
footer p + p { margin-top: 2mm; }
`;
