import { html } from '../../../html';

/** The values of LOOK.md. Printed pages always use the light colours. */
export const PAGE_STYLES = html`<style>
  :root {
    color-scheme: light dark;
    --background: #efeff4;
    --card: #fff;
    --label: #111114;
    --secondary: #63636b;
    --separator: #d6d6db;
    --accent: #0a60db;
    --on-accent: #fff;
    --meal: #b45309;
    --rest: #1a7a3c;
    --travel: #5348d0;
    --heading-font: nunito, ui-rounded, system-ui, sans-serif;
  }
  @media screen and (prefers-color-scheme: dark) {
    :root {
      --background: #000;
      --card: #1c1c1e;
      --label: #fff;
      --secondary: #a1a1a9;
      --separator: #38383a;
      --accent: #5aa2ff;
      --on-accent: #04152e;
      --meal: #ffa94d;
      --rest: #4cd473;
      --travel: #a29bff;
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  body {
    max-width: 680px;
    margin: auto;
    padding: 12px 16px 32px;
    background: var(--background);
    color: var(--label);
    font:
      1rem/1.4 inter,
      system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  main > * {
    margin-top: 12px;
  }
  ol,
  ul {
    list-style: none;
  }
  a {
    color: inherit;
    text-decoration: none;
  }
  h1 {
    font: 900 clamp(1.75rem, 9vw, 2.75rem)/1.1 var(--heading-font);
  }
  h2,
  .brand {
    font: 900 1.375rem/1.3 var(--heading-font);
  }
  h3 {
    font-size: 1rem;
    font-weight: 500;
  }
  .subtitle {
    color: var(--secondary);
    font: 700 0.875rem/1.4 var(--heading-font);
  }
  .detail,
  footer {
    color: var(--secondary);
    font-size: 0.8125rem;
  }
  .note {
    margin-top: 4px;
    padding-left: 8px;
    border-left: 2px solid var(--accent);
    font-size: 0.8125rem;
    white-space: pre-line;
  }
  footer {
    padding: 20px 16px 0;
    text-align: center;
  }
  .top-bar {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    min-height: 44px;
  }
  .brand {
    color: var(--accent);
  }
  .button {
    display: inline-flex;
    align-items: center;
    min-height: 44px;
    padding: 0 18px;
    border-radius: 22px;
    background: var(--accent);
    color: var(--on-accent);
    font: 800 0.875rem var(--heading-font);
  }
  .hero {
    position: relative;
    display: flex;
    align-items: end;
    min-height: min(64vw, 360px);
    overflow: hidden;
    border-radius: 22px;
    background: #0b1026;
    color: #fff;
  }
  .hero img {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    object-fit: cover;
  }
  .hero div {
    position: relative;
    flex: 1;
    padding: 48px 18px 16px;
    background: linear-gradient(#0b102600, #0b10268c 60px, #0b1026d9);
  }
  .hero .subtitle {
    color: inherit;
    font-size: 1rem;
  }
  nav {
    display: flex;
    gap: 6px;
    overflow-x: auto;
  }
  nav a {
    flex: 1 0 52px;
    padding: 7px 0 5px;
    border-radius: 14px;
    background: var(--card);
    font: 900 1.0625rem/1.2 var(--heading-font);
    text-align: center;
  }
  nav small {
    display: block;
    color: var(--secondary);
    font-size: 0.6875rem;
    letter-spacing: 0.8px;
    text-transform: uppercase;
  }
  .card {
    padding: 14px;
    border-radius: 18px;
    background: var(--card);
    scroll-margin-top: 12px;
  }
  .description,
  .card > ol,
  .card > ul {
    margin-top: 10px;
  }
  .row {
    position: relative;
    display: flex;
    gap: 10px;
    padding: 6px 0;
    min-height: 48px;
  }
  .row > div {
    flex: 1;
    min-width: 0;
    align-self: center;
  }
  .row time {
    flex: 0 0 3.75rem;
    padding-top: 8px;
    color: var(--accent);
    font: 900 0.9375rem/1.3 var(--heading-font);
    white-space: nowrap;
  }
  .row time small {
    margin-left: 1px;
    color: var(--secondary);
    font:
      500 0.5625rem/1.6 inter,
      system-ui,
      sans-serif;
    vertical-align: top;
  }
  .timeline .row:not(:last-child)::after {
    content: '';
    position: absolute;
    top: 44px;
    bottom: -4px;
    left: calc(3.75rem + 25px);
    border-left: 2px dotted var(--separator);
  }
  .timeline {
    container-type: inline-size;
  }
  /* With large text, the time moves above the title. */
  @container (max-width: 13rem) {
    .row {
      flex-wrap: wrap;
      row-gap: 0;
    }
    .row time {
      flex-basis: 100%;
    }
    .row::after {
      display: none;
    }
  }
  .badge {
    display: inline-grid;
    flex: none;
    place-items: center;
    width: 32px;
    height: 32px;
    margin-top: 2px;
    border-radius: 50%;
    background: color-mix(in srgb, currentColor 15%, transparent);
    color: var(--travel);
  }
  .badge svg {
    width: 53%;
    height: 53%;
  }
  .badge.sight {
    color: var(--accent);
  }
  .badge.meal {
    color: var(--meal);
  }
  .badge.rest {
    color: var(--rest);
  }
  .chips {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }
  .chips li {
    padding: 4px 10px;
    border: 1px solid var(--separator);
    border-radius: 16px;
    font: 700 0.8125rem/1.3 var(--heading-font);
  }
  .photos {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 8px;
  }
  .photos img {
    width: 100%;
    aspect-ratio: 3/2;
    border-radius: 18px;
    object-fit: cover;
  }
  .message {
    display: grid;
    justify-items: center;
    gap: 12px;
    padding: 18vh 16px;
    text-align: center;
  }
  .message h1 {
    font-size: 1.75rem;
  }
  .message p {
    max-width: 22rem;
    color: var(--secondary);
  }
  .message .badge {
    width: 80px;
    height: 80px;
  }
  @page {
    margin: 14mm;
  }
  @media print {
    :root {
      color-scheme: light;
      font-size: 13px;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    body {
      max-width: none;
      padding: 0;
      background: none;
    }
    .top-bar,
    nav {
      display: none;
    }
    .hero {
      align-items: center;
      min-height: 0;
      border-radius: 0;
      background: none;
      color: inherit;
    }
    .hero img {
      position: static;
      width: 64mm;
      height: 40mm;
      border-radius: 14px;
    }
    .hero div {
      padding: 0 18px;
      background: none;
    }
    .card {
      padding: 10px 0 0;
      border-top: 1px solid var(--separator);
      border-radius: 0;
      break-inside: avoid;
    }
    .row {
      min-height: 0;
      padding: 3px 0;
      break-inside: avoid;
    }
    .row::after {
      display: none;
    }
  }
</style>`;
