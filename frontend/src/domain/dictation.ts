/** Appends `transcript` to `text`, with a space between them unless `text` is empty or ends in whitespace. */
export function appendTranscript(text: string, transcript: string): string {
  const words = transcript.trim();
  return words !== '' && /\S$/.test(text) ? `${text} ${words}` : text + words;
}
