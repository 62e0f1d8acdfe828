import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { formatDate } from '@rafiq/rules/common/dates';
import PDFDocument from 'pdfkit';
import * as textBlocks from './blocks.js';
import * as figures from './figures.js';
import { Sheet } from './sheet.js';
import { COLORS, GAP, PAGE, TONES, TYPE, WIDTH } from './theme.js';

const BLOCKS = { ...textBlocks, ...figures };
const { resolve } = createRequire(import.meta.url);
const readFont = weight =>
  readFile(
    resolve(`@expo-google-fonts/ibm-plex-sans-arabic/${weight}/IBMPlexSansArabic_${weight}.ttf`),
  );
const [regular, bold] = await Promise.all(['400Regular', '600SemiBold'].map(readFont));

/** The insurer's band at the top of a page, and the document's name and page number at its foot. */
function drawFrame(sheet, { insurer, date, title, number }) {
  sheet.doc.rect(0, 0, PAGE.width, 68).fill(TONES.primary.solid);
  const onBand = style => ({ ...style, color: COLORS.white });
  const name = sheet.wrap(insurer, onBand(TYPE.heading), WIDTH * 0.75).slice(0, 2);
  sheet.draw(name, { y: 34 - name.length * 10 });
  sheet.write(date, onBand(TYPE.body), { y: 26, align: 'end' });
  sheet.rule(PAGE.bottom + GAP);
  const foot = { y: PAGE.bottom + GAP + 6 };
  sheet.draw(sheet.wrap(title, TYPE.caption, WIDTH * 0.8).slice(0, 1), foot);
  sheet.write(number, TYPE.caption, { ...foot, align: 'end' });
}

export default function drawDocument({ language, insurer, now, today, title, subtitle, blocks }) {
  const doc = new PDFDocument({
    size: 'A4',
    margin: 0,
    font: null,
    autoFirstPage: false,
    bufferPages: true,
    lang: language,
    displayTitle: true,
    info: { Title: title, Author: insurer, CreationDate: now },
  });
  doc.registerFont('regular', regular).registerFont('bold', bold);

  const sheet = new Sheet(doc, language === 'ar');
  sheet.flow(title, TYPE.title);
  if (subtitle) sheet.flow(subtitle, TYPE.muted);
  for (const block of blocks.flat(Infinity).filter(Boolean)) {
    sheet.y += GAP;
    BLOCKS[block.type](sheet, block);
  }

  const { count } = doc.bufferedPageRange();
  const date = formatDate(today, language);
  for (let page = 0; page < count; page += 1) {
    doc.switchToPage(page);
    drawFrame(sheet, { insurer, date, title, number: `${page + 1} / ${count}` });
  }
  doc.end();
  return buffer(doc);
}
