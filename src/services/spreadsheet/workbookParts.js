import escapeXml from 'lodash/escape';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN_NAMESPACE = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const FIRST_CUSTOM_FORMAT_ID = 164;
const COLUMN_WIDTH = 22;

export const SHEET_PATH = 'xl/worksheets/sheet1.xml';
export const HEADER_STYLE_INDEX = 1;
export const FIRST_FORMAT_STYLE_INDEX = 2;

/** The sheet up to its first row. The header row is frozen. */
export const buildSheetOpening = (columnCount) => `${DECLARATION}<worksheet ${MAIN_NAMESPACE}>
  <sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
  <cols><col min="1" max="${columnCount}" width="${COLUMN_WIDTH}" customWidth="1"/></cols><sheetData>`;

export const SHEET_CLOSING = '</sheetData></worksheet>';

const buildRelationships = (targetsByType) => {
  const entries = Object.entries(targetsByType).map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS}/${type}" Target="${target}"/>`,
  );
  return `${DECLARATION}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${entries.join('')}</Relationships>`;
};

const buildStyles = (formats) => {
  const buildStyle = (formatId, fontId) =>
    `<xf numFmtId="${formatId}" fontId="${fontId}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>`;
  const definitions = formats.map(
    (format, index) => `<numFmt numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}" formatCode="${format}"/>`,
  );
  const styles = [
    buildStyle(0, 0),
    buildStyle(0, 1),
    ...formats.map((format, index) => buildStyle(FIRST_CUSTOM_FORMAT_ID + index, 0)),
  ];
  return `${DECLARATION}<styleSheet ${MAIN_NAMESPACE}>
    <numFmts count="${formats.length}">${definitions.join('')}</numFmts>
    <fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
    <fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
    <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
    <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
    <cellXfs count="${styles.length}">${styles.join('')}</cellXfs>
    <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>`;
};

/** Every part of a one-sheet workbook but the sheet, by path. `formats` are the number formats that its cells use. */
export const buildFixedParts = (sheetName, formats) => ({
  '[Content_Types].xml': `${DECLARATION}<Types xmlns="${SCHEMAS}/package/2006/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>
    <Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE}.sheet.main+xml"/>
    <Override PartName="/xl/styles.xml" ContentType="${CONTENT_TYPE}.styles+xml"/>
    <Override PartName="/${SHEET_PATH}" ContentType="${CONTENT_TYPE}.worksheet+xml"/></Types>`,
  '_rels/.rels': buildRelationships({ officeDocument: 'xl/workbook.xml' }),
  'xl/_rels/workbook.xml.rels': buildRelationships({ worksheet: 'worksheets/sheet1.xml', styles: 'styles.xml' }),
  'xl/workbook.xml': `${DECLARATION}<workbook ${MAIN_NAMESPACE} xmlns:r="${RELATIONSHIPS}">
    <bookViews><workbookView/></bookViews><sheets><sheet name="${escapeXml(sheetName)}" sheetId="1" r:id="rId1"/></sheets></workbook>`,
  'xl/styles.xml': buildStyles(formats),
});
