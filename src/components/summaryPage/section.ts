import { markup, type Markup } from './markup';

interface Section {
  title: string;
  caption?: string | null;
  /** Null shows `emptyText`. */
  body: Markup | null;
  emptyText: string;
}

export function renderSection({ title, caption = null, body, emptyText }: Section): Markup {
  return markup`<section>
    <div class="heading"><h2>${title}</h2><span class="caption">${caption}</span></div>
    ${body ?? markup`<p class="empty">${emptyText}</p>`}
  </section>`;
}
