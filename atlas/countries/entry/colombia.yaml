in: CO
source: { name: Ministry of Foreign Affairs of Colombia, url: "https://www.cancilleria.gov.co", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: Airlines may ask for the free Check-Mig form. Have a return or onward ticket to show.
    passports: eu AR AU BR CH CL GB JP KR MX NO NZ SG US
  - entry: visa-free
    days: 90
    note: Canadians pay an entry fee at the border.
    passports: CA
  - entry: e-visa
    note: A valid US or Schengen visa may exempt you, so check the conditions.
    passports: CN IN
