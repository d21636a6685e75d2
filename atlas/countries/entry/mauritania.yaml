in: MR
source: { name: Mauritanian population and documents agency, url: "https://anrpts.gov.mr", asOf: 2026-02 }
rules:
  - entry: e-visa
    note: Apply online first, and pay in cash on arrival.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
