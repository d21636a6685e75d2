in: NP
source: { name: Department of Immigration of Nepal, url: "https://www.immigration.gov.np", asOf: 2026-02 }
rules:
  - entry: on-arrival
    days: 90
    note: Choose 15, 30 or 90 days, and bring cash for the fee.
    passports: eu AU BR CA CH CN GB JP KR MX NO NZ SG US ZA
  - entry: visa-free
    passports: IN
