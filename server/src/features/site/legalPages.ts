import type { FastifyInstance } from 'fastify';

import { html } from '../../html';
import { sendPage, UNLISTED } from '../../http/page';

export const TERMS_PATH = '/legal/terms';
export const PRIVACY_PATH = '/legal/privacy';

const TERMS = {
  Plans:
    'Guides are model-written. Hours are usual hours, weather is a long-run average, and entry rules change. Check what matters with the official source before you travel.',
  Premium:
    'The app store takes payment when any free trial ends, and again each period, until you cancel there at least 24 hours before the period ends. The store also handles refunds. When Premium ends, your trips stay.',
  'Your account':
    'What you add remains yours. You can export it or delete your account at any time. Deleting an account does not cancel a subscription.',
};

const PRIVACY = {
  'What is kept':
    'Your e-mail address and home time zone; your passport’s country, if you give it; your trips with their bookings, tickets and chat; your shared links; hotel bookings with the guest’s name and contact details, but never a card’s number; the id that Apple or Google gives you, if you sign in with them; and the dates and store reference of a subscription.',
  'Who else sees it':
    'The mail service sees the address that a sign-in e-mail goes to. When you book a hotel, its supplier gets the guest’s details and the payment service gets your card. On a phone, crash reports go to Firebase Crashlytics with your account’s id. Daymark has no advertising.',
  'Export and deletion':
    'Open Account, in the app or on this site, and choose Export my data or Delete account. Deletion is immediate. A hotel checkout that is under way is kept until its payment is settled. A subscription’s dates and store reference remain, with no link to you.',
};

/** They say what the software does. An operator names their own with TERMS_URL and PRIVACY_URL. */
export function legalPages(http: FastifyInstance): void {
  const pages = [
    { path: TERMS_PATH, title: 'Terms of use', sections: TERMS },
    { path: PRIVACY_PATH, title: 'Privacy', sections: PRIVACY },
  ];
  for (const { path, title, sections } of pages) {
    const cards = Object.entries(sections).map(
      ([heading, text]) =>
        html`<section>
          <h2>${heading}</h2>
          <p>${text}</p>
        </section>`,
    );
    const content = html`${cards}<a href="/app/account">Open your account</a>`;
    http.get(path, UNLISTED, (_request, reply) => sendPage(reply, title, content));
  }
}
