in: BI
source: { name: Burundi Migration, url: "https://migration.gov.bi", asOf: 2026-02 }
rules:
  - entry: on-arrival
    days: 30
    note: Bring US dollars to Bujumbura airport.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
