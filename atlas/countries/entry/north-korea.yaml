in: KP
source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/north-korea", asOf: 2026-02 }
rules:
  - entry: visa
    note: Visits are possible only on an approved tour, and are mostly suspended.
    passports: eu AU BR CA CH CN GB IN JP MX NO NZ SG ZA
  - entry: visa
    note: US passports are not valid for travel here without special validation.
    passports: US
