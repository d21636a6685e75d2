in: MG
source: { name: Madagascar eVisa, url: "https://evisamada-mg.com", asOf: 2026-02 }
rules:
  - entry: on-arrival
    days: 60
    note: Bring euros or US dollars for the fee.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
