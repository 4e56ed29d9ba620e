import { LyricsError } from './LyricsError';

/** How the files that people mistake for lyrics begin. The first match names the file. */
type Signatures = [RegExp, string][];

const BINARY: Signatures = [
  [/^(\x89PNG|\xff\xd8\xff|GIF8|RIFF[^]{4}WEBP|[^]{4}ftyp(hei|mif|avi)|BM[^]{4}\0)/, 'a picture'],
  [/^(ID3[\0-\x04]|\xff[\xf1-\xfb]|RIFF[^]{4}WAVE|OggS|fLaC|[^]{4}ftyp)/, 'a sound or video file'],
  [/^MThd/, 'a MIDI file'],
  [/^%PDF/, 'a PDF'],
  [/^(PK\x03\x04|\xd0\xcf\x11\xe0)/, 'a Word or Pages document, or a zip archive'],
  [/^\0?([\t-~]\0){3}/, 'UTF-16 text without its byte order mark'],
  [/^(?!\xff\xfe|\xfe\xff)[^]*[\x01-\x08]/, 'not text'],
];

const MARKUP: Signatures = [
  [/^\{\\rtf/, 'rich text (RTF)'],
  [/^(<\?xml[^>]*>\s*)?<tt[\s>:]/, 'a TTML file'],
  [/^<(!doctype html|html)/i, 'a web page (HTML)'],
  [/^<\?xml/, 'an XML file'],
  [/^\[Script Info\]/i, 'a SubStation Alpha (.ass) file'],
  // NetEase Cloud Music starts its .lrc files with a few rows of JSON.
  [/^(\[\s*)?\{\s*"(?![^]*\n\[\d)/, 'a JSON file'],
];

export function refuseBinary(firstBytes: Uint8Array): void {
  refuse(BINARY, String.fromCharCode(...firstBytes));
}

export function refuseMarkup(text: string): void {
  refuse(MARKUP, text.trimStart());
}

function refuse(signatures: Signatures, content: string): void {
  const format = signatures.find(([signature]) => signature.test(content))?.[1];
  if (format) {
    throw new LyricsError(
      `This is ${format}. Choose a plain text, .lrc, .srt or .vtt file, or paste the words.`,
    );
  }
}
