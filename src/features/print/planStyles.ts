import { palettes } from "@/theme/colors";

const colors = palettes.light;

// Printers drop backgrounds by default, so everything that carries meaning is text or a border.
export const PLAN_STYLES = `
  @page { margin: 14mm; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body {
    font: 10.5pt/1.35 Inter, -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
    color: ${colors.text};
    padding: 0 1pt;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  h1, h2, h3 { color: ${colors.action}; line-height: 1.2; break-after: avoid; }
  h1 { font-size: 24pt; letter-spacing: -0.5pt; }
  h2 { font-size: 17pt; margin: 16pt 0 8pt; }
  h3 { font-size: 13pt; }
  header { margin-bottom: 12pt; }
  .faint { color: ${colors.faint}; font-size: 9pt; font-weight: normal; }
  .text { white-space: pre-line; }

  .pair { display: flex; justify-content: space-between; margin-bottom: 8pt; break-inside: avoid; }
  .card { width: calc(50% - 4pt); padding: 7pt 10pt; border: 0.75pt solid ${colors["hero-track"]}; border-radius: 10pt; }
  .card h3 { font-size: 11pt; margin-bottom: 3pt; }
  .task { display: flex; align-items: flex-start; padding: 1pt 0; font-size: 10pt; line-height: 12pt; }
  .box {
    flex: none; width: 10pt; height: 10pt; margin: 1pt 6pt 0 0;
    border: 1pt solid ${colors.action}; border-radius: 2.5pt;
    font-size: 8pt; line-height: 8pt; text-align: center;
  }
  .task-title { flex: 1; }
  .task-time { flex: none; padding-left: 6pt; color: ${colors.soft}; }
  .invite { display: flex; align-items: center; border-width: 2pt; border-color: ${colors.action}; }
  .invite svg { flex: none; width: 92pt; height: 92pt; margin-right: 6pt; }
  .invite a { color: ${colors.faint}; font-size: 7pt; line-height: 1.2; display: block; margin-top: 3pt; }

  .assignment { margin-bottom: 12pt; padding-top: 10pt; border-top: 2pt solid ${colors.spark}; break-inside: avoid; }
  .assignment > * + *, .callout + .callout { margin-top: 6pt; }
  .assignment h3 + * { margin-top: 1pt; }
  ol { padding-left: 22pt; }
  ol li { padding: 2pt 0 2pt 2pt; break-inside: avoid; }
  ol li::marker { color: ${colors.action}; font-weight: bold; }
  .current-step { padding: 1pt 6pt; border-radius: 8pt; background: ${colors.tint}; color: ${colors.action}; font-size: 9pt; }
  .callout { padding: 6pt 10pt; border-radius: 8pt; background: ${colors.well}; break-inside: avoid; }
`;
