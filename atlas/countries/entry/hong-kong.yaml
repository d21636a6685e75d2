in: HK
source: { name: Hong Kong Immigration Department, url: "https://www.immd.gov.hk", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: Mainland China has separate entry rules.
    passports: eu AU BR CA CH JP KR MX NO NZ SG US
  - entry: visa-free
    days: 180
    passports: GB
  - entry: visa-free
    days: 30
    passports: ZA
  - entry: eta
    days: 14
    note: Complete the free pre-arrival registration online and print the slip.
    passports: IN
  - entry: visa
    note: Mainland residents need a travel permit with an exit endorsement, unless in transit.
    passports: CN
