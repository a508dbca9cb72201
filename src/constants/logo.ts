/** The same drawing as assets/brand/logo.svg, for the screens and the PDF. */
export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
  <rect width="64" height="64" rx="17" fill="#62C268"/>
  <rect x="9" y="16" width="46" height="32" rx="6" fill="#06130A"/>
  <circle cx="22" cy="27.5" r="4" fill="#62C268"/>
  <path d="M15 40a7 6.5 0 0 1 14 0z" fill="#62C268"/>
  <path d="M35 32.5l4.5 4.5 8.5-10" fill="none" stroke="#62C268" stroke-width="3.5" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;
