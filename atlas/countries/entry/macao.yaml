in: MO
source: { name: Macao Public Security Police, url: "https://www.fsm.gov.mo", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    passports: eu BR CH JP KR MX NO
  - entry: visa-free
    days: 180
    passports: GB
  - entry: visa-free
    days: 30
    passports: AU CA IN NZ SG US ZA
  - entry: visa
    note: Mainland residents need a travel permit with an exit endorsement, unless in transit.
    passports: CN
