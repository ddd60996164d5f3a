import type { Page } from '@playwright/test';

const MIN_NOTCHED_HEIGHT = 812;

const STATUS_ICONS = encodeURIComponent(
  `<svg xmlns="http://www.w3.org/2000/svg" width="50" height="12" fill="#fff">
    <path d="M0 8h3v4H0zM4.5 6h3v6h-3zM9 3h3v9H9zM13.5 0h3v12h-3zM48 4h2v4h-2z"/>
    <rect x="24.5" y=".5" width="22" height="11" rx="3" fill="none" stroke="#fff"/>
    <rect x="26.5" y="2.5" width="18" height="7" rx="1.5"/>
  </svg>`,
);

/** Returns the insets of an iPhone with the page's viewport: notched when tall, otherwise with a home button. */
export function getSafeAreaInsets(page: Page) {
  const hasNotch = (page.viewportSize()?.height ?? 0) >= MIN_NOTCHED_HEIGHT;
  return hasNotch ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };
}

/** Returns CSS that draws the status bar and the home indicator, so that a screenshot shows any overlap. */
export function createSystemBarStyle(page: Page) {
  const { top, bottom } = getSafeAreaInsets(page);
  const sideMargin = bottom > 0 ? 36 : 12;
  return `
    html::before, html::after { position: fixed; z-index: 2147483647; }
    html::before {
      content: '9:41'; inset: 0 ${sideMargin}px auto; color: #fff;
      font: ${bottom > 0 ? 15 : 12}px/${top}px Inter_600SemiBold, sans-serif;
      background: url("data:image/svg+xml,${STATUS_ICONS}") right center no-repeat;
    }
    html::after {
      content: ${bottom > 0 ? "''" : 'none'}; inset: auto calc(50% - 67px) 8px;
      height: 5px; border-radius: 3px; background: #fff;
    }`;
}
