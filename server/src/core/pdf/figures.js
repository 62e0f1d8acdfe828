import qrcode from 'qrcode-generator';
import { COLORS, GAP, lineHeight, PAGE, TONES, TYPE, WIDTH } from './theme.js';

const BAR_HEIGHT = 12;
const PLOT = { height: 104, axis: 34 };
const QR_SIZE = 84;
const SERIES_TONES = ['primary', 'success', 'warning', 'danger', 'muted'];

const colorOf = ({ tone }, index) => TONES[tone ?? SERIES_TONES[index % SERIES_TONES.length]].solid;

function legendEntry(sheet, label, color, { start = 0, width = WIDTH } = {}) {
  sheet.box({ start, width: 8, y: sheet.y + 4, height: 8, radius: 4 }).fill(color);
  return sheet.write(label, TYPE.body, { start: start + 14, width: width - 14 });
}

/** A whole split into `parts` of `{ label, value, text, tone }`, each listed with its `text`. */
export function bar(sheet, { parts }) {
  const whole = parts.reduce((sum, { value }) => sum + value, 0);
  sheet.need(BAR_HEIGHT + 8 + parts.length * (lineHeight(TYPE.body) + 3));
  sheet.doc.save();
  sheet.box({ height: BAR_HEIGHT, radius: BAR_HEIGHT / 2 }).clip();
  sheet.box({ height: BAR_HEIGHT }).fill(COLORS.inset);
  let start = 0;
  parts.forEach((part, index) => {
    if (!part.value) return;
    const width = (WIDTH * part.value) / whole;
    sheet.box({ start, width, height: BAR_HEIGHT }).fill(colorOf(part, index));
    start += width;
  });
  sheet.doc.restore();
  sheet.y += BAR_HEIGHT + 5;
  parts.forEach((part, index) => {
    sheet.y += 3;
    sheet.write(part.text, TYPE.strong, { align: 'end' });
    sheet.y += legendEntry(sheet, part.label, colorOf(part, index), { width: WIDTH * 0.75 });
  });
}

/** Round values, evenly spaced, that enclose `values`. */
function ticksAround(values) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const rough = (high - low || Math.abs(high) / 10 || 1) / 4;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * [1, 2, 5, 10].find(factor => factor * power >= rough);
  const first = Math.ceil(low / step) - 1;
  const count = Math.floor(high / step) + 2 - first;
  return Array.from({ length: count }, (_, index) => +((first + index) * step).toPrecision(12));
}

/**
 * Lines through each series' `points` of `{ x, y }`, with an optional shaded `band` of `[low, high]`.
 * `ends` are the labels of the least and the greatest x. As on clinical charts, x grows to the right
 * in both languages.
 */
export function chart(sheet, { title, series, band, ends = ['', ''] }) {
  const points = series.flatMap(line => line.points);
  if (!points.length) return;
  const { doc } = sheet;
  sheet.need(PLOT.height + 4 * lineHeight(TYPE.body));
  if (title) sheet.flow(title, TYPE.strong);

  const top = sheet.y + 8;
  const ticks = ticksAround([...points.map(({ y }) => y), ...(band ?? [])]);
  const xs = points.map(({ x }) => x).sort((a, b) => a - b);
  const plot = { left: PAGE.margin + PLOT.axis, width: WIDTH - PLOT.axis };
  const span = xs.at(-1) - xs[0];
  const xOf = x => plot.left + plot.width * (span ? (x - xs[0]) / span : 0.5);
  const yOf = y => top + (PLOT.height * (ticks.at(-1) - y)) / (ticks.at(-1) - ticks[0]);
  const label = (text, right, y, anchor) => {
    const [line] = sheet.wrap(text, TYPE.caption);
    const left = right - line.width * anchor - PAGE.margin;
    sheet.draw([line], { start: sheet.rtl ? WIDTH - left - line.width : left, y });
  };

  if (band) {
    doc.rect(plot.left, yOf(band[1]), plot.width, yOf(band[0]) - yOf(band[1]));
    doc.fill(TONES.success.tint);
  }
  for (const tick of ticks) {
    doc.rect(plot.left, yOf(tick), plot.width, 0.5).fill(COLORS.border);
    label(tick, plot.left - 6, yOf(tick) - 7, 1);
  }
  series.forEach((line, index) => {
    const path = line.points.map(({ x, y }) => [xOf(x), yOf(y)]);
    path.forEach((point, at) => (at ? doc.lineTo(...point) : doc.moveTo(...point)));
    doc.lineWidth(1.3).lineJoin('round').stroke(colorOf(line, index));
    for (const point of path) doc.circle(...point, 1.5).fill(colorOf(line, index));
  });

  sheet.y = top + PLOT.height + 4;
  label(ends[0], xOf(xs[0]), sheet.y, span ? 0 : 0.5);
  if (span) label(ends[1], xOf(xs.at(-1)), sheet.y, 1);
  sheet.y += lineHeight(TYPE.caption);
  if (series.length === 1) return;
  const width = WIDTH / Math.max(4, series.length);
  const heights = series.map((line, index) =>
    legendEntry(sheet, line.label, colorOf(line, index), { start: index * width, width }),
  );
  sheet.y += Math.max(...heights);
}

/** A QR code of an ASCII `value`, with its `caption` beside it. */
export function qr(sheet, { value, caption }) {
  const code = qrcode(0, 'M');
  code.addData(value);
  code.make();
  const count = code.getModuleCount();
  const size = Math.max(QR_SIZE, count * 2);
  const cell = size / count;
  sheet.need(size);
  for (let row = 0; row < count; row += 1) {
    for (let column = 0; column < count; column += 1) {
      if (!code.isDark(row, column)) continue;
      sheet.doc.rect(sheet.left(0, size) + column * cell, sheet.y + row * cell, cell, cell);
    }
  }
  sheet.doc.fill(COLORS.heading);
  const beside = { start: size + GAP, width: WIDTH - size - GAP };
  sheet.y += Math.max(size, sheet.write(caption, TYPE.muted, beside));
}
