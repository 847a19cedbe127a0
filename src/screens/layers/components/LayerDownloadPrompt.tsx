export function LayerDownloadPrompt(): null {
  return null;
}
