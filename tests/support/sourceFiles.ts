import { strToU8, zipSync } from 'fflate';

export const zipOf = (files, options = {}) =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([name, text]) => [name, strToU8(text)]),
    ),
    options,
  );

export const healthRecord = (type, unit, value, startDate) =>
  ` <Record type="HKQuantityTypeIdentifier${type}" sourceName="Ana’s Watch" unit="${unit}" startDate="${startDate}" value="${value}">
  <MetadataEntry key="HKWasUserEntered" value="1"/>
 </Record>\n`;

export const healthXml = records =>
  `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE HealthData [
<!-- Export version 14 -->
<!ELEMENT HealthData (Record*)>
]>
<HealthData locale="en_US">
${records.join('')}</HealthData>\n`;

/** A cell is text, a number, or `{ serial }` for a number that is formatted as a date. */
function cellXml(cell, address) {
  if (typeof cell === 'string')
    return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  return typeof cell === 'number'
    ? `<c r="${address}"><v>${cell}</v></c>`
    : `<c r="${address}" s="1"><v>${cell.serial}</v></c>`;
}

const rowXml = (cells, at) =>
  `<row r="${at + 1}">${cells.map((cell, column) => cellXml(cell, 'ABCDEF'[column] + (at + 1))).join('')}</row>`;

/** Each sheet is a list of rows, or their XML. */
export function workbookOf(sheets, { date1904 = false } = {}) {
  const names = Object.keys(sheets);
  const each = write => names.map(write).join('');
  const relations =
    'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  return zipOf({
    'xl/workbook.xml': `<workbook xmlns:r="${relations}"><workbookPr date1904="${Number(date1904)}"/><sheets>${each((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="r${at}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((_, at) => `<Relationship Id="r${at}" Type="${relations}/worksheet" Target="worksheets/sheet${at}.xml"/>`)}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      Object.values(sheets).map((rows, at) => [
        `xl/worksheets/sheet${at}.xml`,
        `<worksheet><sheetData>${Array.isArray(rows) ? rows.map(rowXml).join('') : rows}</sheetData></worksheet>`,
      ]),
    ),
  });
}
