in: LK
source: { name: Sri Lanka ETA, url: "https://www.eta.gov.lk", asOf: 2026-02 }
rules:
  - entry: eta
    days: 30
    note: Apply on the official site before you travel.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
