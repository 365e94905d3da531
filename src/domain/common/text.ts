/** Returns `1 day` or `3 days`. */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

type OptionalText = string | null | undefined | false;

/** Joins the non-empty `parts` of a caption: `Today · 36.2 L`. */
export function joinDetails(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty `parts` of an accessibility label; a comma makes a screen reader pause. */
export function joinLabels(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Returns `a, b and c`. */
export function formatList(items: string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
