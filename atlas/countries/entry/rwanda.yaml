in: RW
source: { name: Rwanda Immigration, url: "https://www.migration.gov.rw", asOf: 2026-02 }
rules:
  - entry: on-arrival
    days: 30
    note: The fee is waived for citizens of Commonwealth, Francophonie and African Union countries.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ US ZA
  - entry: visa-free
    days: 90
    passports: SG
