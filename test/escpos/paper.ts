import type {EscPosCommand} from './decoder';

export interface PaperLine {
  type: 'line';
  text: string;
  /** The printed width, counting a double-width character as two. */
  columnCount: number;
  isBold: boolean;
  heightScale: number;
}

export type PaperRow = PaperLine | {type: 'cut'};

const DEFAULT_STYLE = {isBold: false, widthScale: 1, heightScale: 1};
const EMPTY_LINE: PaperLine = {
  type: 'line',
  text: '',
  columnCount: 0,
  isBold: false,
  heightScale: 1,
};

/** Returns what a printer prints. Text with no line feed stays in its buffer. */
export function renderPaper(commands: EscPosCommand[]): PaperRow[] {
  const rows: PaperRow[] = [];
  let style = DEFAULT_STYLE;
  let line = EMPTY_LINE;
  for (const command of commands) {
    switch (command.type) {
      case 'initialize':
        style = DEFAULT_STYLE;
        line = EMPTY_LINE;
        break;
      case 'bold':
        style = {...style, isBold: command.isEnabled};
        break;
      case 'size':
        style = {
          ...style,
          widthScale: command.widthScale,
          heightScale: command.heightScale,
        };
        break;
      case 'character':
        line = {
          type: 'line',
          text: line.text + command.character,
          columnCount: line.columnCount + style.widthScale,
          isBold: line.isBold || style.isBold,
          heightScale: Math.max(line.heightScale, style.heightScale),
        };
        break;
      case 'line-feed':
        rows.push(line);
        line = EMPTY_LINE;
        break;
      case 'cut':
        rows.push({type: 'cut'});
        break;
    }
  }
  return rows;
}

export function getPaperText(rows: PaperRow[]): string {
  return rows.flatMap(row => (row.type === 'line' ? row.text : [])).join('\n');
}
