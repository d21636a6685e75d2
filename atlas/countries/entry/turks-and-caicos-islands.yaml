in: TC
source: { name: Turks and Caicos Islands Government, url: "https://www.gov.tc", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: Have a return or onward ticket to show.
    passports: eu AU CA CH GB JP KR NO NZ SG US
