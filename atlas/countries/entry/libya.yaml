in: LY
source: { name: Libya eVisa, url: "https://evisa.gov.ly", asOf: 2026-02 }
rules:
  - entry: e-visa
    note: You need a local sponsor, and tourists travel with an escort.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
