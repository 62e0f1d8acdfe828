import { holdNumbers, readsRightToLeft, visualPieces } from './bidi.js';
import { COLORS, lineHeight, PAGE, WIDTH } from './theme.js';

const graphemes = new Intl.Segmenter();

/**
 * A page that is written from the top down. Positions are measured from the edge where reading
 * starts, so the same drawing code gives an English page and its Arabic mirror.
 */
export class Sheet {
  constructor(doc, rtl) {
    Object.assign(this, { doc, rtl });
    this.addPage();
  }

  addPage() {
    this.doc.addPage();
    this.y = PAGE.top;
  }

  /** Turns the page unless `height` still fits on it, and says whether it did. */
  need(height) {
    const full = this.y + height > PAGE.bottom && this.y > PAGE.top;
    if (full) this.addPage();
    return full;
  }

  /** The page's x of a box's left edge. */
  left(start, width) {
    return PAGE.margin + (this.rtl ? WIDTH - start - width : start);
  }

  box({ start = 0, width = WIDTH, y = this.y, height, radius = 0 }) {
    return this.doc.roundedRect(this.left(start, width), y, width, height, radius);
  }

  rule(y = this.y) {
    this.box({ y, height: 0.6 }).fill(COLORS.border);
  }

  #arrange(text, rtl, style) {
    this.doc.font(style.font).fontSize(style.size);
    const pieces = visualPieces(text, rtl).map(piece => [piece, this.doc.widthOfString(piece)]);
    return { pieces, style, width: pieces.reduce((sum, [, width]) => sum + width, 0) };
  }

  /** Breaks a text into lines no wider than `width`: between words, or inside one that is too long. */
  wrap(text, style, width = WIDTH) {
    return String(text ?? '')
      .split(/\r\n|[\n\r\u2028\u2029]/)
      .flatMap(paragraph => {
        const rtl = readsRightToLeft(paragraph, this.rtl);
        const widthOf = part => this.#arrange(part, rtl, style).width;
        const lines = [''];
        let used = 0;
        const place = (part, glue) => {
          const joined = lines.at(-1) && used + widthOf(glue + part);
          if (joined && joined <= width) {
            lines.push(lines.pop() + glue + part);
            used = joined;
          } else {
            lines.splice(lines.at(-1) ? lines.length : -1, 1, part);
            used = widthOf(part);
          }
        };
        for (const word of holdNumbers(paragraph).match(/[^\p{Cc} ]+/gu) ?? []) {
          if (widthOf(word) <= width) place(word, ' ');
          else {
            for (const { segment, index } of graphemes.segment(word)) {
              place(segment, index ? '' : ' ');
            }
          }
        }
        return lines.map(line => this.#arrange(line, rtl, style));
      });
  }

  /** Draws wrapped lines in a box and gives their height. `align` is start, center or end. */
  draw(lines, { start = 0, width = WIDTH, y = this.y, align = 'start' } = {}) {
    lines.forEach(({ pieces, style, width: taken }, index) => {
      const indent = (width - taken) * { start: 0, center: 0.5, end: 1 }[align];
      let x = this.left(start + indent, taken);
      this.doc.font(style.font).fontSize(style.size).fillColor(style.color);
      for (const [piece, advance] of pieces) {
        if (piece !== ' ') {
          this.doc.text(piece, x, y + index * lineHeight(style), { lineBreak: false });
        }
        x += advance;
      }
    });
    return heightOf(lines);
  }

  write(text, style, box = {}) {
    return this.draw(this.wrap(text, style, box.width), box);
  }

  /** Writes a text at the cursor, over as many pages as it takes. */
  flow(text, style) {
    for (const line of this.wrap(text, style)) {
      this.need(lineHeight(style));
      this.y += this.draw([line]);
    }
  }
}

export const heightOf = lines => lines.reduce((sum, { style }) => sum + lineHeight(style), 0);
