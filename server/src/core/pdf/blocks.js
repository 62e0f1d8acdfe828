import { heightOf } from './sheet.js';
import { COLORS, GAP, lineHeight, PAGE, TONES, TYPE, WIDTH } from './theme.js';

const CELL_PADDING = 6;
const ROOM_UNDER_HEADING = 60;

export function heading(sheet, { text }) {
  sheet.y += 6;
  sheet.need(lineHeight(TYPE.heading) + ROOM_UNDER_HEADING);
  sheet.flow(text, TYPE.heading);
  sheet.y -= GAP - 5;
}

export function paragraph(sheet, { text, muted }) {
  sheet.flow(text, muted ? TYPE.muted : TYPE.body);
}

/** The one figure or sentence that the reader came for, on a tinted panel. */
export function callout(sheet, { label, value, text, tone = 'primary' }) {
  const inner = { start: GAP, width: WIDTH - 2 * GAP };
  const parts = [
    [label, TYPE.column],
    [value, { ...TYPE.figure, color: TONES[tone].solid }],
    [text, TYPE.body],
  ]
    .filter(([content]) => content)
    .map(([content, style]) => sheet.wrap(content, style, inner.width));
  const height = heightOf(parts.flat()) + 22;
  sheet.need(height);
  sheet.box({ height, radius: 10 }).fill(TONES[tone].tint);
  sheet.y += 11;
  for (const lines of parts) sheet.y += sheet.draw(lines, inner);
  sheet.y += 11;
}

/** `[label, value]` pairs, `across` to a row. A pair without a value is left out. */
export function pairs(sheet, { pairs: all, across = 3 }) {
  const width = (WIDTH - GAP * (across - 1)) / across;
  const cells = all
    .filter(pair => pair && pair[1] != null && pair[1] !== '')
    .map(([label, value]) => [
      sheet.wrap(label, TYPE.caption, width),
      sheet.wrap(value, TYPE.strong, width),
    ]);
  for (let first = 0; first < cells.length; first += across) {
    const row = cells.slice(first, first + across);
    const height = Math.max(...row.map(cell => heightOf(cell.flat())));
    if (first) sheet.y += 8;
    sheet.need(height);
    row.forEach(([label, value], index) => {
      const box = { start: index * (width + GAP), width };
      sheet.draw(value, { ...box, y: sheet.y + sheet.draw(label, box) });
    });
    sheet.y += height;
  }
}

function cellBoxes(columns) {
  const unit = WIDTH / columns.reduce((sum, { width = 1 }) => sum + width, 0);
  let start = CELL_PADDING;
  return columns.map(({ width = 1, align }) => {
    const box = { start, width: width * unit - 2 * CELL_PADDING, align };
    start += width * unit;
    return box;
  });
}

/**
 * `columns` are `{ label, width, align }`, where `width` is a share. The header repeats on every
 * page, and only a row taller than a page is split. `total` is a last row in bold.
 */
export function table(sheet, { columns, rows, total }) {
  const boxes = cellBoxes(columns);
  const wrapRow = (texts, style) =>
    boxes.map((box, index) => sheet.wrap(texts[index], style, box.width));
  const heightOfRow = cells => Math.max(...cells.map(heightOf)) + 2 * CELL_PADDING;
  const drawRow = (cells, fill) => {
    const height = heightOfRow(cells);
    if (fill) sheet.box({ height, radius: 5 }).fill(fill);
    else sheet.rule(sheet.y + height);
    cells.forEach((lines, index) =>
      sheet.draw(lines, { ...boxes[index], y: sheet.y + CELL_PADDING }),
    );
    sheet.y += height;
  };

  const header = wrapRow(
    columns.map(({ label }) => label),
    TYPE.column,
  );
  const room = PAGE.bottom - PAGE.top - heightOfRow(header) - 2 * CELL_PADDING;
  const linesPerPage = Math.floor(room / lineHeight(TYPE.body));
  const body = rows.flatMap(texts => {
    const cells = wrapRow(texts, TYPE.body);
    const pages = Math.ceil(Math.max(...cells.map(lines => lines.length)) / linesPerPage);
    return Array.from({ length: pages }, (_, page) => [
      cells.map(lines => lines.slice(page * linesPerPage, (page + 1) * linesPerPage)),
    ]);
  });
  if (total) body.push([wrapRow(total, TYPE.strong), TONES.primary.tint]);

  sheet.need(heightOfRow(header) + (body.length && heightOfRow(body[0][0])));
  drawRow(header, COLORS.inset);
  for (const [cells, fill] of body) {
    if (sheet.need(heightOfRow(cells))) drawRow(header, COLORS.inset);
    drawRow(cells, fill);
  }
}
