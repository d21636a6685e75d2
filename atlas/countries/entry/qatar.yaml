in: QA
source: { name: Visit Qatar, url: "https://visitqatar.com", asOf: 2026-02 }
rules:
  - entry: on-arrival
    days: 30
    note: A free visa waiver is issued at the border, for longer with some passports. Have a hotel booking and a ticket out.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
