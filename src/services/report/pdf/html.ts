const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, character => ENTITIES[character] ?? character);
}

/** Returns an element whose content is `text`, escaped. */
export function renderText(tag: string, text: string, className = ''): string {
  return `<${tag} class="${className}">${escapeHtml(text)}</${tag}>`;
}
