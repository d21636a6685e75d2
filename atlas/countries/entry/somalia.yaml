in: SO
source: { name: Somalia Immigration and Citizenship Agency, url: "https://immigration.gov.so", asOf: 2026-02 }
rules:
  - entry: e-visa
    note: Somaliland has its own, separate entry rules.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
