in: LR
source: { name: Liberia Immigration Service, url: "https://lis.gov.lr", asOf: 2026-02 }
rules:
  - entry: visa
    note: If there is no Liberian embassy where you live, apply online for a visa to collect on arrival.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
