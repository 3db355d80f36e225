// Mustache templates. Every tag uses the double-brace form, which escapes HTML.

const STYLES = `
@page { size: A4; margin: 16mm 14mm; }
body { margin: 0; color: #1f2937; font: 10pt/1.4 system-ui, sans-serif; overflow-wrap: anywhere; }
header { border-bottom: 2px solid #e46a23; }
h1 { margin: 0; font-size: 17pt; }
h2 { margin: 18pt 0 4pt; color: #b84a0c; font-size: 13pt; }
h3 { margin: 10pt 0 2pt; font-size: 10.5pt; }
h2, h3 { break-after: avoid; }
p { margin: 3pt 0; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 3pt 6pt; border-bottom: 1px solid #e5e7eb; text-align: start; vertical-align: top; }
th, .fixed, .amount { white-space: nowrap; }
tr, footer, .summary { break-inside: avoid; }
thead th, dt, .muted { color: #5b6472; font-size: 8.5pt; }
dl { display: flex; flex-wrap: wrap; gap: 4pt 20pt; margin: 6pt 0; }
dd { margin: 0; font-weight: bold; }
.brand { color: #e46a23; font-size: 13pt; font-weight: 800; text-transform: lowercase; }
.amount { text-align: end; font-weight: bold; }
.working { width: 100%; }
.total > * { border-top: 1.5px solid #1f2937; border-bottom: 0; }
`;

export const REPORT_PARTIALS = {
  facts: '<dl>{{#facts}}<div><dt>{{label}}</dt><dd><bdi>{{value}}</bdi></dd></div>{{/facts}}</dl>',
  payRow: `<tr>
    <th>{{label}}</th>
    <td class="working muted">{{#working}}<div>{{.}}</div>{{/working}}</td>
    <td class="amount">{{amount}}</td>
  </tr>`,
  shiftTable: `<table>
    <thead><tr>{{#shiftColumns}}<th>{{.}}</th>{{/shiftColumns}}</tr></thead>
    {{#shifts}}<tr>
      <td class="fixed">{{date}}</td>
      <td class="fixed">{{times}}</td>
      <td class="fixed">{{breakMin}}</td>
      <td class="fixed">{{hours}}</td>
      <td class="fixed muted">{{enteredAt}}{{#remarks}}<div><b>{{.}}</b></div>{{/remarks}}</td>
      <td class="working"><bdi>{{note}}</bdi></td>
    </tr>{{/shifts}}
  </table>`,
};

export const REPORT_TEMPLATE = `<!DOCTYPE html>
<html lang="{{language}}" dir="{{direction}}">
<head><meta charset="utf-8"><title>{{title}}</title><style>${STYLES}</style></head>
<body>
  <header>
    <div class="brand">{{appName}}</div>
    <h1>{{title}}</h1>
    {{> facts}}
  </header>
  <p class="muted">{{disclaimer}}</p>
  {{#sections}}<section>
    <div class="summary">
      <h2>{{heading}}</h2>
      <table>
        {{#rows}}{{> payRow}}{{/rows}}
        {{#total}}<tr class="total"><th colspan="2">{{label}}</th><td class="amount">{{value}}</td></tr>{{/total}}
      </table>
      {{> facts}}
      {{#notes}}<p class="muted">{{.}}</p>{{/notes}}
    </div>
    {{#shifts.length}}<h3>{{shiftsHeading}}</h3>{{> shiftTable}}{{/shifts.length}}
  </section>{{/sections}}
  <footer>
    {{#rateSources.length}}<h3>{{rateSourcesHeading}}</h3>{{/rateSources.length}}
    {{#rateSources}}<p class="muted">{{label}} <bdi>{{value}}</bdi></p>{{/rateSources}}
  </footer>
</body>
</html>`;
