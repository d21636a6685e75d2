in: BS
source: { name: Ministry of Foreign Affairs of The Bahamas, url: "https://mofa.gov.bs", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: Have a return or onward ticket to show.
    passports: eu AU BR CA CH GB JP KR MX NO NZ SG US ZA
  - entry: visa-free
    days: 30
    passports: CN
  - entry: e-visa
    note: Apply on the official site before you travel.
    passports: IN
