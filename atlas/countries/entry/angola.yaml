in: AO
source: { name: Angolan Migration Service, url: "https://www.sme.gov.ao", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 30
    note: Tourists may stay up to 90 days a year in all.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
